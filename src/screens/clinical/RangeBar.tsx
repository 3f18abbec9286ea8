import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import type { RangePosition } from '../../lib/clinical/referenceRange';
import type { ColorToken } from '../../themes/palettes';
import { useTheme } from '../../themes/ThemeProvider';

interface RangeBarProps {
  position: RangePosition;
  markerColor: ColorToken;
}

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Decorative: the value, the range and the flag beside it say the same. */
export function RangeBar({ position, markerColor }: RangeBarProps): ReactElement {
  const { colors } = useTheme();
  const { bandStart, bandEnd, marker } = position;
  return (
    <View aria-hidden className="h-4 justify-center">
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View
          className="bg-successTint"
          style={{ left: toPercent(bandStart), width: toPercent(bandEnd - bandStart) }}
        >
          <View className="h-2 bg-success opacity-30" />
        </View>
      </View>
      <View
        className="absolute -ml-2 size-4 rounded-full border-2 border-surface"
        style={{ left: toPercent(marker), backgroundColor: colors[markerColor] }}
      />
    </View>
  );
}
