import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { ColorToken } from '../themes/palettes';
import { useTheme } from '../themes/ThemeProvider';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-accent', foreground: 'onAccent' },
  /** On a card. */
  tinted: { background: 'bg-accentTint', foreground: 'accent' },
  /** On the screen background. */
  surface: { background: 'bg-surface', foreground: 'accent' },
  danger: { background: 'bg-dangerTint', foreground: 'danger' },
  plain: { background: 'bg-transparent', foreground: 'accent' },
} satisfies Record<string, { background: string; foreground: ColorToken }>;

/** Gray instead of translucent, so that the label stays readable. */
const DISABLED_COLORS = { background: 'bg-border', foreground: 'muted' } as const;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** For screen readers, when `label` alone does not say what the button acts on. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** The taller main action of a screen. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** False keeps a parent's drag gesture from taking over a touch that began on the button. */
  isCancelable?: boolean;
  /** Layout classes, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  isCancelable = true,
  className = '',
}: ButtonProps): ReactElement {
  const { colors, isStacked } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANTS[variant];
  const height = isLarge ? 'min-h-14' : 'min-h-[52px]';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      cancelable={isCancelable}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${isStacked ? 'px-2' : 'px-4'} ${height} ${background} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && !isStacked && icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isLarge ? 'heading' : 'body'}
        weight="medium"
        color={foreground}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  const isNeutral = variant === 'surface' || variant === 'plain';
  const opacity = isDisabled ? 'opacity-30' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`size-touch items-center justify-center rounded-full active:opacity-70 ${background} ${opacity}`}
    >
      <Icon icon={icon} color={isNeutral ? 'text' : foreground} size={24} />
    </Pressable>
  );
}
