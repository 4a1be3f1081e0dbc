export type Locale = {
  /** The IANA time zone, such as `Asia/Seoul`. */
  getTimeZone: () => string;
  /** The ISO 3166-1 region, such as `KR`, or null when the device has none. */
  getRegionCode: () => string | null;
  /** The ISO 4217 currency of the device's region, such as `KRW`, or null when it has none. */
  getCurrencyCode: () => string | null;
};
