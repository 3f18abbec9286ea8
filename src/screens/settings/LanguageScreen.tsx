import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { resources } from '../../i18n/resources';
import { LANGUAGE_SETTINGS } from '../../lib/preferences';
import { PreferenceChoices } from './PreferenceChoices';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('language.title')}>
      <PreferenceChoices
        name="language"
        label={t('language.title')}
        values={LANGUAGE_SETTINGS}
        getLabel={(value) =>
          value === 'system' ? t('language.system') : resources[value].settings.language.ownName
        }
      />
    </Screen>
  );
}
