export type DecorationDrawingProps = {
  /** Maps a daylight colour to its colour in the scene's current light. */
  shade: (color: string) => string;
  /** Whether lamps and windows glow. */
  isLit: boolean;
};
