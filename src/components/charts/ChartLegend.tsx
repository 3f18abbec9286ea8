import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../themes/palettes';
import { useTheme } from '../../themes/ThemeProvider';
import { Text } from '../Text';

export interface LegendEntry {
  label: string;
  color: ColorToken;
  /** Marks a reference line instead of a series. */
  isDashed?: boolean;
}

export function ChartLegend({ entries }: { entries: LegendEntry[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="shrink flex-row flex-wrap items-center gap-x-3">
      {entries.map(({ label, color, isDashed }) => {
        const fill = { backgroundColor: colors[color] };
        return (
          <View key={label} className="max-w-full flex-row items-center gap-1">
            {isDashed ? (
              <View className="flex-row gap-0.5">
                <View className="h-0.5 w-1.5" style={fill} />
                <View className="h-0.5 w-1.5" style={fill} />
              </View>
            ) : (
              <View className="size-3 rounded-full" style={fill} />
            )}
            <Text variant="caption" color="muted" className="shrink">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
