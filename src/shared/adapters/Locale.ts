export type Locale = {
  /** The IANA time zone, such as `Asia/Seoul`. */
  getTimeZone: () => string;
  /** The ISO 3166-1 region, such as `KR`, or null when the device has none. */
  getRegionCode: () => string | null;
};
