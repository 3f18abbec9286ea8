import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TEXT_SCALES } from '../../lib/preferences';
import { PreferenceChoices } from './PreferenceChoices';

export const TEXT_SIZE_NAMES = {
  1: 'standard',
  1.2: 'large',
  1.5: 'larger',
  2: 'largest',
} as const;

export function TextSizeScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('textSize.title')}>
      <PreferenceChoices
        name="textScale"
        label={t('textSize.title')}
        values={TEXT_SCALES}
        getLabel={(value) => t(`textSize.sizes.${TEXT_SIZE_NAMES[value]}`)}
      />
      <EmptyState
        icon={ALargeSmall}
        title={t('textSize.sampleTitle')}
        message={t('textSize.sampleMessage')}
      />
    </Screen>
  );
}
