import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../themes/ThemeProvider';

const SCREEN_STOP_OFFSETS = [0.08, 0.24, 0.6, 1];

/** An id that is valid inside `url(#...)`. */
export function useSvgId(): string {
  return useId().replace(/\W/g, '');
}

interface GradientFillProps {
  colors: readonly string[];
  /** From 0 to 1, one per color; evenly spaced by default. */
  offsets?: readonly number[];
  /** One per color; opaque by default. */
  opacities?: readonly number[];
  /** The end of the gradient line as fractions of the size. It starts at the top left. */
  end: { x: number; y: number };
}

/** Fills its parent, behind the siblings that follow it. */
export function GradientFill({ colors, offsets, opacities, end }: GradientFillProps): ReactElement {
  const id = useSvgId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={end.x} y2={end.y}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={offsets?.[index] ?? index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export const ScreenGradient = memo(function ScreenGradient(): ReactElement {
  const { screenGradient } = useTheme();
  return (
    <GradientFill colors={screenGradient} offsets={SCREEN_STOP_OFFSETS} end={{ x: 0.2, y: 1.1 }} />
  );
});
