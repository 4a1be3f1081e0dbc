/** Values of one property over an animation, in ascending order of progress (0 to 1). */
export type Track = readonly (readonly [progress: number, value: number])[];

export type Keyframes = {
  /** The fixed point of rotation and scaling, in canvas units. Defaults to the centre. */
  origin?: readonly [x: number, y: number];
  /** Canvas units. */
  translateX?: Track;
  translateY?: Track;
  /** Degrees, clockwise. */
  rotate?: Track;
  scale?: Track;
  scaleY?: Track;
  opacity?: Track;
};

/** Eases in and out between adjacent keyframes, and holds the first and last values beyond them. */
export function sampleTrack(track: Track | undefined, progress: number, restValue: number): number {
  'worklet';
  let previous: Track[number] | undefined;
  for (const keyframe of track ?? []) {
    if (progress <= keyframe[0]) {
      if (!previous) return keyframe[1];
      const fraction = (progress - previous[0]) / (keyframe[0] - previous[0]);
      const easedFraction = fraction * fraction * (3 - 2 * fraction);
      return previous[1] + (keyframe[1] - previous[1]) * easedFraction;
    }
    previous = keyframe;
  }
  return previous ? previous[1] : restValue;
}

/** A track whose `values` are evenly spaced between the progress values `start` and `end`. */
export function createTrack(values: readonly number[], start = 0, end = 1): Track {
  const interval = (end - start) / Math.max(values.length - 1, 1);
  return values.map((value, index) => [start + interval * index, value]);
}
