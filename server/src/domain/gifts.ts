export const GIFT_SEALS = [
  ...(['🌈', '🍀', '🎯', '🌙', '🚀', '🍩'] as const),
  ...(['🦋', '🎈', '🌻', '🏆', '💎', '👑'] as const),
] as const;
type GiftSeal = (typeof GIFT_SEALS)[number];

export const DECORATIONS = [
  'ball',
  'flower-bed',
  'pet-house',
  'bunting',
  'lantern',
  'pond',
  'mushrooms',
  'kite',
] as const;
export type Decoration = (typeof DECORATIONS)[number];

export type GiftId = GiftSeal | Decoration;

function getPositions(ids: readonly GiftId[]): { id: GiftId; position: number }[] {
  return ids.map((id, index) => ({ id, position: index / ids.length }));
}

/** The order in which gifts are given: both kinds are spread evenly, and a decoration is first. */
export const GIFT_CATALOGUE = [...getPositions(DECORATIONS), ...getPositions(GIFT_SEALS)]
  .sort((first, second) => first.position - second.position)
  .map(({ id }) => id);

export function isDecoration(id: GiftId): id is Decoration {
  return DECORATIONS.some((decoration) => decoration === id);
}

/** Null once the catalogue is collected. */
export function getNextGiftId(ownedIds: GiftId[]): GiftId | null {
  return GIFT_CATALOGUE.find((id) => !ownedIds.includes(id)) ?? null;
}
