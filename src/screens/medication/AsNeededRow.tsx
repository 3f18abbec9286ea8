import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createInstant,
  formatLocalTime,
  formatTimestamp,
  getLocalDate,
  getLocalTime,
  isInFuture,
} from '../../../server/src/domain/dates';
import type { DoseLog, LocalDate, Timestamp } from '../../../server/src/domain/records';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { PickerDialog } from '../../components/PickerDialog';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useFeedback } from '../../hooks/forms/useFeedback';
import { useLastTakenLog, useSetDoseStatus } from '../../hooks/records/useDoses';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { AsNeededItem } from '../../lib/medication/dayPlan';

function LoggedUseRow({ name, log }: { name: string; log: DoseLog }): ReactElement {
  const { t } = useTranslation('medication');
  const { deleteWithUndo } = useFeedback(log.profileId);
  const time = useFormatter().formatTime(getLocalTime(log.scheduledAt));
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Badge tone="success" icon={Check} label={t('dose.takenAt', { time })} />
      <Button
        variant="plain"
        label={t('asNeeded.remove')}
        accessibilityLabel={t('asNeeded.removeLabel', { name, time })}
        onPress={() => void deleteWithUndo('dose-logs', log)}
      />
    </View>
  );
}

interface AsNeededRowProps {
  item: AsNeededItem;
  date: LocalDate;
  /** Opens the time picker; otherwise one tap logs a use now. */
  asksForTime: boolean;
}

export const AsNeededRow = memo(function AsNeededRow({
  item,
  date,
  asksForTime,
}: AsNeededRowProps): ReactElement {
  const { t } = useTranslation(['medication', 'common']);
  const { id: medicationId, profileId, name } = item.medication;
  const { clock } = useServices();
  const { formatDayAndTime, formatTime } = useFormatter();
  const { saveWithFeedback } = useFeedback(profileId);
  const setStatus = useSetDoseStatus(profileId);
  const lastLog = useLastTakenLog(profileId, medicationId).data;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getNow = (): Timestamp => formatTimestamp(clock.getTime());

  function logUse(usedAt: Timestamp): void {
    if (isInFuture(usedAt, clock.getTime().getTime())) {
      return showToast({ kind: 'error', message: t('common:issues.inFuture') });
    }
    const use = { medicationId, date: getLocalDate(usedAt), time: getLocalTime(usedAt) };
    const message = t('asNeeded.logged', { time: formatTime(use.time) });
    void saveWithFeedback(() => setStatus({ doses: [use], status: 'taken' }), message);
  }

  const lastUseText = lastLog
    ? t('asNeeded.lastUse', { time: formatDayAndTime(lastLog.scheduledAt) })
    : t('asNeeded.neverUsed');
  return (
    <View>
      <AdaptiveRow>
        <View className="shrink grow">
          <Text weight="medium">{name}</Text>
          <Text variant="caption" color="muted">
            {[item.doseText, lastLog !== undefined && lastUseText]
              .filter(Boolean)
              .join(t('separator'))}
          </Text>
        </View>
        <Button
          variant="tinted"
          icon={Plus}
          label={t('asNeeded.log')}
          accessibilityLabel={t('asNeeded.logLabel', { name })}
          onPress={() => (asksForTime ? setIsPickerOpen(true) : logUse(getNow()))}
        />
      </AdaptiveRow>
      {item.uses.map(({ log }) => log && <LoggedUseRow key={log.id} name={name} log={log} />)}
      {isPickerOpen && (
        <PickerDialog
          title={t('asNeeded.timeOfUse')}
          mode="time"
          value={createInstant(date, getLocalTime(getNow()))}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            logUse(formatTimestamp(createInstant(date, formatLocalTime(value))));
          }}
        />
      )}
    </View>
  );
});
