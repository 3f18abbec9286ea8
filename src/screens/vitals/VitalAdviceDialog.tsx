import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { ADVICE_THRESHOLDS, type VitalAdvice } from '../../lib/vitals/advice';

interface VitalAdviceDialogProps {
  advice: VitalAdvice;
  onDismiss(): void;
}

export function VitalAdviceDialog({ advice, onDismiss }: VitalAdviceDialogProps): ReactElement {
  const { t } = useTranslation('vitals');
  return (
    <Dialog title={t(`advice.${advice}.title`)} onDismiss={onDismiss}>
      <Text>{t(`advice.${advice}.message`, { threshold: ADVICE_THRESHOLDS[advice] })}</Text>
      <Text variant="caption" color="muted">
        {t('advice.saved')}
      </Text>
      <Button label={t('advice.confirm')} onPress={onDismiss} />
    </Dialog>
  );
}
