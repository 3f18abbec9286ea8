import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { EqualColumns } from '../../components/AdaptiveRow';
import { Text } from '../../components/Text';

const PRESET_VOLUMES_ML = ['100', '200', '500'] as const;

interface WaterPresetsProps {
  /** The text of the field that the presets fill. */
  value: string;
  onSelect(text: string): void;
}

export function WaterPresets({ value, onSelect }: WaterPresetsProps): ReactElement {
  const { t } = useTranslation('vitals');
  return (
    <EqualColumns>
      {PRESET_VOLUMES_ML.map((volume) => {
        const isSelected = volume === value;
        return (
          <Pressable
            key={volume}
            role="button"
            onPress={() => onSelect(volume)}
            className={`min-h-touch grow items-center justify-center rounded-control px-1 py-2 active:opacity-70 ${isSelected ? 'bg-accentTint' : 'bg-background'}`}
          >
            <Text variant="caption" color="muted" className="text-center">
              {t(`waterPresets.${volume}`)}
            </Text>
            <Text weight="medium" color={isSelected ? 'accent' : 'text'}>
              {`${volume} ${t('units.water')}`}
            </Text>
          </Pressable>
        );
      })}
    </EqualColumns>
  );
}
