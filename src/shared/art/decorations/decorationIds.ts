export const DECORATION_IDS = [
  'ball',
  'flower-bed',
  'pet-house',
  'bunting',
  'lantern',
  'pond',
  'mushrooms',
  'kite',
] as const;

export type DecorationId = (typeof DECORATION_IDS)[number];
