import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { Icon } from './Icon';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './ListRow';

const INDICATORS = {
  radio: { checked: CircleCheck, unchecked: Circle },
  checkbox: { checked: SquareCheck, unchecked: Square },
};

interface ChoiceRowProps extends RowContentProps {
  role: keyof typeof INDICATORS;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, isChecked, onPress, ...content }: ChoiceRowProps): ReactElement {
  const indicator = INDICATORS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      <Icon icon={indicator} color={isChecked ? 'accent' : 'muted'} size={28} />
      <RowContent {...content} />
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target; the switch alone is the control for screen readers. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        className={`${ROW_CLASS_NAME} flex-1 active:opacity-60`}
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        // Switch ignores aria-label on a phone, and aligns itself to the top on iOS.
        accessibilityLabel={content.title}
        style={{ alignSelf: 'center' }}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
        thumbColor={colors.onGradientMark}
        ios_backgroundColor={colors.inputBorder}
      />
    </View>
  );
}
