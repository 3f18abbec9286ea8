import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { ValueText } from './ValueText';

interface StatisticTileProps {
  label: string;
  value: string;
  unit: string;
  icon?: IconComponent;
  detail?: string;
}

/** A labelled number on a card, usually inside `EqualColumns`. */
export function StatisticTile({
  label,
  value,
  unit,
  icon,
  detail,
}: StatisticTileProps): ReactElement {
  return (
    <View accessible className="grow rounded-control bg-background px-3 py-2.5">
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon icon={icon} color="muted" size={18} />}
        <Text variant="caption" color="muted" className="shrink">
          {label}
        </Text>
      </View>
      <ValueText variant="title" value={value} unit={unit} />
      {detail ? (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
