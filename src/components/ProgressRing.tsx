import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '../themes/ThemeProvider';
import { useSvgId } from './Gradient';

const STROKE_WIDTH = 12;
const START_AT_TOP = { transform: [{ rotate: '-90deg' }] };

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  /** Text in the center. It states the progress, as the ring is hidden from screen readers. */
  children: ReactNode;
}

export function ProgressRing({ progress, size, children }: ProgressRingProps): ReactElement {
  const { colors, progressGradient } = useTheme();
  const id = useSvgId();
  const center = size / 2;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0" style={START_AT_TOP}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id={id} x1={1} y1={0} x2={0} y2={0}>
              {progressGradient.map((color, index) => (
                <Stop key={color} offset={index} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={colors.background} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={`url(#${id})`}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
