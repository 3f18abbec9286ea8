import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useShowError } from '../../hooks/forms/useFeedback';
import { useActiveProfile, useProfiles } from '../../hooks/records/useProfiles';
import { EXPORT_FORMATS, useExport, type ExportFormat } from '../../hooks/sharing/useExport';
import { SettingsSection } from './SettingsSection';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { data: profiles = [] } = useProfiles();
  const [profileId, setProfileId] = useState(useActiveProfile().id);
  const [format, setFormat] = useState<ExportFormat>('csv');
  const showError = useShowError();
  const exportRecords = useExport();

  async function startExport(): Promise<void> {
    const outcome = await exportRecords.mutateAsync({ profileId, format });
    if (outcome !== 'shared') showToast({ kind: 'error', message: t(`export.${outcome}`) });
  }

  return (
    <Screen
      title={t('export.title')}
      footer={
        <Button
          isLarge
          icon={Share}
          label={t('export.button')}
          isBusy={exportRecords.isPending}
          onPress={() => void startExport().catch(showError)}
        />
      }
    >
      <Text color="muted" className="px-2">
        {t('export.message')}
      </Text>
      <SettingsSection title={t('export.profile')} radioGroupLabel={t('export.profile')}>
        {profiles.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="radio"
            title={name}
            isChecked={id === profileId}
            onPress={() => setProfileId(id)}
          />
        ))}
      </SettingsSection>
      <SettingsSection title={t('export.format')} radioGroupLabel={t('export.format')}>
        {EXPORT_FORMATS.map((value) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={t(`export.formats.${value}.title`)}
            subtitle={t(`export.formats.${value}.message`)}
            isChecked={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </SettingsSection>
      <Banner icon={Lock} tone="accent" message={t('export.caution')} />
    </Screen>
  );
}
