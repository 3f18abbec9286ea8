import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { FieldLabel } from '../../components/TextField';
import { useMessages } from '../../hooks/forms/useMessages';
import { useSummaryShare } from '../../hooks/sharing/useVisitSummary';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { SummarySource } from '../../lib/summary/createSummary';

const LANGUAGES = ['ja', 'en'] as const;

interface ShareDialogProps {
  source: SummarySource;
  onClose(): void;
}

export function ShareDialog({ source, onClose }: ShareDialogProps): ReactElement {
  const { t } = useTranslation(['summary', 'common']);
  const { describeError } = useMessages();
  const [language, setLanguage] = useState(useLanguage());
  const { shareSummary, isPending, needsConnection, error } = useSummaryShare(source);
  return (
    <Dialog
      title={t('share.open')}
      onDismiss={onClose}
      actions={
        <>
          <Button
            label={t(needsConnection || error ? 'common:actions.retry' : 'share.submit')}
            isBusy={isPending}
            onPress={() => shareSummary(language, onClose)}
          />
          <Button variant="tinted" label={t('common:actions.close')} onPress={onClose} />
        </>
      }
    >
      {needsConnection && <Banner icon={CloudOff} message={t('share.offline')} />}
      {error && !needsConnection && (
        <Banner icon={TriangleAlert} tone="danger" message={describeError(error)} />
      )}
      <Text color="muted">
        {t(source.includesWishes ? 'share.withWishes' : 'share.withoutWishes')}
      </Text>
      <FieldLabel label={t('share.language')} />
      <ChipGroup
        isOnCard
        label={t('share.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`share.languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
    </Dialog>
  );
}
