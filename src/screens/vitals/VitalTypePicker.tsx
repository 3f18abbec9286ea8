import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { VitalType } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { VITAL_DISPLAY_ORDER } from '../../lib/vitals/vitalTypes';
import { useVitalText } from './useVitalText';

const ROWS = [0, 3, 6].map((start) => VITAL_DISPLAY_ORDER.slice(start, start + 3));

interface VitalTypePickerProps {
  value: VitalType;
  onChange(type: VitalType): void;
}

/** Three full rows, so that the fields below stay above the keypad. Large text wraps them. */
export function VitalTypePicker({ value, onChange }: VitalTypePickerProps): ReactElement {
  const { t } = useTranslation('vitals');
  const { getName } = useVitalText();
  return (
    <View role="radiogroup" aria-label={t('form.typeLabel')} className="gap-1.5">
      {ROWS.map((types, rowIndex) => (
        <View key={rowIndex} className="flex-row flex-wrap gap-1.5">
          {types.map((type) => (
            <Pressable
              key={type}
              role="radio"
              aria-checked={type === value}
              onPress={() => onChange(type)}
              className={`min-h-touch min-w-[88px] max-w-full grow items-center justify-center rounded-3xl px-2 active:opacity-70 ${type === value ? 'bg-accent' : 'bg-surface'}`}
            >
              <Text color={type === value ? 'onAccent' : 'text'} weight="medium">
                {getName(type)}
              </Text>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
