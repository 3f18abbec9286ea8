import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
}

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconComponent;
  /** On a card the chip is gray; on the screen background it is white. */
  isOnCard?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  isOnCard = false,
}: ChipProps): ReactElement {
  const idleBackground = isOnCard ? 'bg-background' : 'bg-surface';
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={`min-h-touch min-w-touch max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl px-3 py-1.5 active:opacity-70 ${isSelected ? 'bg-accent' : idleBackground}`}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text color={color} weight={isSelected ? 'medium' : 'regular'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipGroupProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange(value: NoInfer<T>): void;
  isOnCard?: boolean;
}

/** One choice among wrapping chips. */
export function ChipGroup<T extends string | number>({
  label,
  options,
  value,
  onChange,
  isOnCard,
}: ChipGroupProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          isOnCard={isOnCard}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
