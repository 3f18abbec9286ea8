import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { Text } from './Text';

interface DetailPanelProps {
  title?: string;
  details: { label: string; value: string }[];
}

/** A tinted card of labelled values. A value that does not fit moves under its label. */
export function DetailPanel({ title, details }: DetailPanelProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View className="gap-2 rounded-card bg-accentTint p-4">
      {title !== undefined && (
        <Text role="heading" variant="title">
          {title}
        </Text>
      )}
      {details.map(({ label, value }) => (
        <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text color="muted" className="max-w-full">
            {label}
          </Text>
          <Text weight="medium" className={`max-w-full ${isStacked ? 'w-full' : 'ml-auto'}`}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
