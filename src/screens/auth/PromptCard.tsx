import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useTheme } from '../../themes/ThemeProvider';

interface PromptCardProps {
  icon: IconComponent;
  heading: string;
  message: string;
  children: ReactNode;
}

/** One question of the sign-in flow, compact enough to stay above the keyboard with its field. */
export function PromptCard({ icon, heading, message, children }: PromptCardProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        {!isStacked && <IconTile icon={icon} />}
        <Text role="heading" variant="heading" className="flex-1">
          {heading}
        </Text>
      </View>
      <Text color="muted">{message}</Text>
      {children}
    </Card>
  );
}
