import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from './Chip';
import { Text } from './Text';

/** Fits the Japanese labels on one line at a width of 320. */
const MAX_LABEL_SCALE = 1.4;

interface SegmentedControlProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: NoInfer<T>): void;
  className?: string;
}

/** Segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<T>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row flex-wrap rounded-[28px] bg-surface p-[3px] ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-touch max-w-full grow items-center justify-center rounded-3xl px-2 active:opacity-70 ${isSelected ? 'bg-accent' : 'bg-transparent'}`}
          >
            <Text
              color={isSelected ? 'onAccent' : 'muted'}
              weight="medium"
              maxScale={MAX_LABEL_SCALE}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
