import type { Coordinates } from './Location';

/** A street map that fills its parent. */
export type PlaceMapProps = {
  /** The map moves here whenever this changes. Null shows the world. */
  center: Coordinates | null;
  pin: Coordinates | null;
  radiusMeters: number;
  /** Without it the map takes no gestures. */
  onPinChange?: (pin: Coordinates) => void;
  /** Called when the tiles cannot be loaded. */
  onError: () => void;
};
