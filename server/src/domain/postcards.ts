/** In the order of the first visits. */
export const TRIP_DESTINATIONS = [
  'beach',
  'lighthouse',
  'cherry-blossom',
  'snowy-peak',
  'night-market',
  'desert',
  'bamboo-forest',
  'hot-spring',
  'balloon-fields',
  'aurora',
  'tulip-fields',
  'canal-town',
] as const;

/** Only a referral brings the friendship postcard. */
export const DESTINATIONS = [...TRIP_DESTINATIONS, 'friendship'] as const;
export type Destination = (typeof DESTINATIONS)[number];
