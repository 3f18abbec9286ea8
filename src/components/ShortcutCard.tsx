import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import type { Tone } from '../themes/tones';
import { AdaptiveRow } from './AdaptiveRow';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ShortcutCardProps {
  icon: IconComponent;
  tone: Tone;
  caption: string;
  /** The latest value, under `caption`. */
  children: ReactNode;
  onOpen(): void;
  /** Names the Add button for screen readers. */
  addLabel: string;
  onAdd(): void;
}

/** A summary that opens its records, beside a button that adds one. */
export function ShortcutCard({
  icon,
  tone,
  caption,
  children,
  onOpen,
  addLabel,
  onAdd,
}: ShortcutCardProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  return (
    <AdaptiveRow className="rounded-card bg-surface px-4 py-3.5">
      <Pressable
        role="button"
        onPress={onOpen}
        className="min-h-touch shrink grow flex-row items-center gap-gap active:opacity-70"
      >
        {!isStacked && <IconTile icon={icon} tone={tone} />}
        <View className="flex-1 items-start">
          <Text variant="caption" color="muted">
            {caption}
          </Text>
          {children}
        </View>
      </Pressable>
      <Button
        variant="tinted"
        icon={Plus}
        label={t('actions.add')}
        accessibilityLabel={addLabel}
        onPress={onAdd}
      />
    </AdaptiveRow>
  );
}
