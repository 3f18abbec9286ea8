import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import type { Tone } from '../themes/tones';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface IconHeadingProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
}

/** The heading of a card. Large text takes the icon's width too. */
export function IconHeading({ icon, tone, title }: IconHeadingProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View className="flex-row items-center gap-3">
      {!isStacked && <IconTile icon={icon} tone={tone} />}
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
    </View>
  );
}
