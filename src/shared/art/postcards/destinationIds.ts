/** `friendship` is the postcard for an invitation. The others are destinations of adventures. */
export const DESTINATION_IDS = [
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
  'friendship',
] as const;

export type DestinationId = (typeof DESTINATION_IDS)[number];
