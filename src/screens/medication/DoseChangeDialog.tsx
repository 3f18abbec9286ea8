import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DoseStatus } from '../../../server/src/domain/records';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Dialog } from '../../components/Dialog';
import { TapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { NamedDose } from '../../lib/medication/dayPlan';

const STATUSES = ['taken', 'skipped', 'pending'] as const;

interface DoseChangeDialogProps {
  dose: NamedDose;
  onSelect(status: DoseStatus): void;
  onDismiss(): void;
}

export function DoseChangeDialog({
  dose,
  onSelect,
  onDismiss,
}: DoseChangeDialogProps): ReactElement {
  const { t } = useTranslation(['medication', 'common']);
  const { formatDay, formatTime } = useFormatter();
  return (
    <Dialog title={dose.name} onDismiss={onDismiss}>
      <View className="flex-row flex-wrap gap-x-4">
        <Text color="muted">{`${formatDay(dose.date)} ${formatTime(dose.time)}`}</Text>
        <Text color="muted" className="max-w-full">
          {dose.doseText}
        </Text>
      </View>
      <TapGuard layoutKey={dose.status}>
        {STATUSES.map((status) => (
          <Fragment key={status}>
            <Divider />
            <ChoiceRow
              role="radio"
              title={t(`dose.actions.${status}`)}
              isChecked={status === dose.status}
              onPress={() => (status === dose.status ? onDismiss() : onSelect(status))}
            />
          </Fragment>
        ))}
        <Button
          variant="tinted"
          label={t('common:actions.close')}
          className="mt-2"
          onPress={onDismiss}
        />
      </TapGuard>
    </Dialog>
  );
}
