import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../themes/tones';
import { Card } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card className="gap-3">
      <View className="items-center gap-2 pt-1">
        <IconTile icon={icon} tone={tone} isLarge />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
