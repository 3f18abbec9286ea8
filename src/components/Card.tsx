import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Layout classes for the content, such as `gap-3`. */
  className?: string;
}

export function Card({ children, className = '' }: CardProps): ReactElement {
  return <View className={`rounded-card bg-surface p-4 ${className}`}>{children}</View>;
}

/** A card of rows, which bring their own vertical padding. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return <View className="rounded-card bg-surface px-4 py-1.5">{children}</View>;
}

interface PressableCardProps extends CardProps {
  label: string;
  onPress(): void;
}

/** A card that is one button. It must not contain other controls. */
export function PressableCard({
  children,
  className = '',
  label,
  onPress,
}: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`rounded-card bg-surface p-4 active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}
