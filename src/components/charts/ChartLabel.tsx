import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../themes/ThemeProvider';
import { getTextMetrics } from '../../themes/typography';
import { Text } from '../Text';

const MAX_SCALE = 1.15;
const CHARACTER_WIDTH_RATIO = 0.6;
const CENTERED_LABEL_WIDTH = 52;

export function useLabelSize(): { characterWidth: number; lineHeight: number } {
  const { textScale } = useTheme();
  const { fontSize, lineHeight } = getTextMetrics('caption', Math.min(textScale, MAX_SCALE));
  return { characterWidth: fontSize * CHARACTER_WIDTH_RATIO, lineHeight };
}

export function ChartLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" maxScale={MAX_SCALE}>
      {text}
    </Text>
  );
}

interface CenteredLabelProps {
  text: string;
  /** The horizontal center within the parent. */
  x: number;
  top: number;
}

export function CenteredLabel({ text, x, top }: CenteredLabelProps): ReactElement {
  const width = CENTERED_LABEL_WIDTH;
  return (
    <View className="absolute items-center" style={{ left: x - width / 2, top, width }}>
      <ChartLabel text={text} />
    </View>
  );
}
