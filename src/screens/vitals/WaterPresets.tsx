import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';

const PRESET_VOLUMES_ML = ['100', '200', '500'] as const;

interface WaterPresetsProps {
  /** The text of the field that the presets fill. */
  value: string;
  onSelect(text: string): void;
}

export function WaterPresets({ value, onSelect }: WaterPresetsProps): ReactElement {
  const { t } = useTranslation('vitals');
  return (
    <View className="flex-row flex-wrap gap-2">
      {PRESET_VOLUMES_ML.map((volume) => (
        <Chip
          key={volume}
          isOnCard
          label={t(`waterPresets.${volume}`)}
          isSelected={volume === value}
          onPress={() => onSelect(volume)}
        />
      ))}
    </View>
  );
}
