import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../themes/palettes';
import type { TextVariant } from '../themes/typography';
import { Text } from './Text';

interface ValueTextProps {
  value: string;
  unit: string;
  variant?: TextVariant;
  color?: ColorToken;
  unitColor?: ColorToken;
}

/** Bold digits followed by a small unit. */
export function ValueText({
  value,
  unit,
  variant = 'value',
  color,
  unitColor = 'muted',
}: ValueTextProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1">
      <Text variant={variant} weight="bold" color={color}>
        {value}
      </Text>
      <Text variant="caption" color={unitColor}>
        {unit}
      </Text>
    </View>
  );
}
