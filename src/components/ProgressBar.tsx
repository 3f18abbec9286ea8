import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { GradientFill } from './Gradient';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const { progressGradient } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-2 overflow-hidden rounded-full" style={{ width: `${percent}%` }}>
        <GradientFill colors={progressGradient} end={{ x: 1, y: 0 }} />
      </View>
    </View>
  );
}
