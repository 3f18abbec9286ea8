import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import type { Tone } from '../themes/tones';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** A value or a badge: at the right, or under the title when text is large. */
  trailing?: ReactNode;
  /** Badges or further text under the subtitle. */
  children?: ReactNode;
}

export const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 py-2.5';

export function RowContent({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  children,
}: RowContentProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <>
      {icon && !isStacked && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 items-start gap-0.5">
        <Text weight="medium" className="max-w-full">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" className="max-w-full">
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isStacked && trailing}
      </View>
      {!isStacked && trailing ? <View className="max-w-[55%] items-end">{trailing}</View> : null}
    </>
  );
}

/** A row of a `RowCard`. With `onPress` it is a button with a chevron. */
export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress?(): void }): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASS_NAME}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASS_NAME} active:opacity-60`}>
      <RowContent {...content} />
      <Icon icon={ChevronRight} color="muted" />
    </Pressable>
  );
}
