import type { ReactElement } from 'react';

/** What differs between species. Every element is drawn in canvas units. */
export type SpeciesArt = {
  colors: {
    body: string;
    haunch: string;
    belly: string;
    paw: string;
    head: string;
    /** Keeps a near-white head visible on a white screen. */
    headOutline?: string;
    eyelid: string;
    brow: string;
    avatarBackground: string;
  };
  tail: ReactElement;
  neckwear: ReactElement;
  leftEar: ReactElement;
  /** Defaults to the reflection of `leftEar`. */
  rightEar?: ReactElement;
  markings: ReactElement;
  /** Shown unless the expression draws brows of its own. */
  restingBrows?: ReactElement;
  nose: ReactElement;
};
