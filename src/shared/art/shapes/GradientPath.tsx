import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

type Props = {
  d: string;
  /** Evenly spaced from the top of the path to its bottom. */
  colors: readonly [string, string, ...string[]];
  /** One for each colour. Defaults to opaque. */
  opacities?: readonly number[];
};

export function GradientPath({ d, colors, opacities }: Props): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
