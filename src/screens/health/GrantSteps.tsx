import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';

const STEPS = ['first', 'second', 'third'] as const;

/** How to grant access in this phone's system settings. */
export function GrantSteps(): ReactElement {
  const { t } = useTranslation('health');
  const { kind } = useServices().healthStore;
  return (
    <View role="list" className="rounded-control bg-surface px-3 py-0.5">
      {STEPS.map((step, index) => (
        <View
          key={step}
          role="listitem"
          className={`flex-row items-center gap-gap border-border py-2 ${index > 0 ? 'border-t' : ''}`}
        >
          <View className="size-7 items-center justify-center rounded-full bg-accentTint">
            <Text variant="caption" weight="bold" color="accent" maxScale={1.25}>
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{t(`grantSteps.${kind}.${step}`)}</Text>
        </View>
      ))}
    </View>
  );
}
