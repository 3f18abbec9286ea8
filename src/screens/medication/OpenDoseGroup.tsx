import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatTime } from '../../i18n/formatter';
import { listPendingDoses, type DoseGroup } from '../../lib/medication/dayPlan';
import type { DoseTiming } from '../../lib/medication/doseTiming';
import { DoseRow, type DoseActions } from './DoseRow';
import { DoseTitle } from './DoseTitle';

const TIMING_NOTES = {
  due: { icon: Bell, color: 'accent' },
  overdue: { icon: AlarmClock, color: 'warning' },
} as const;

function TimingNote({ timing }: { timing: keyof typeof TIMING_NOTES }): ReactElement {
  const { t } = useTranslation('medication');
  const { icon, color } = TIMING_NOTES[timing];
  return (
    <View className="-mb-1.5 flex-row items-center gap-1.5">
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption" weight="medium" color={color} className="flex-1">
        {t(`dose.${timing}`)}
      </Text>
    </View>
  );
}

interface OpenDoseGroupProps {
  group: DoseGroup;
  /** `null` for a finished group, and on any day but today. */
  timing: DoseTiming | null;
  actions: DoseActions;
}

export const OpenDoseGroup = memo(function OpenDoseGroup({
  group,
  timing,
  actions,
}: OpenDoseGroupProps): ReactElement {
  const { t } = useTranslation('medication');
  const { time, doses } = group;
  const pendingDoses = listPendingDoses(doses);
  const isAlone = doses.length === 1;
  const isOverdue = timing === 'overdue';
  const takeAllText = t(pendingDoses.length === doses.length ? 'dose.takeAll' : 'dose.takeRest');
  return (
    <View
      className={`-mx-2 my-1.5 gap-3 rounded-card p-2 ${isOverdue ? 'bg-warningTint pt-3' : 'bg-transparent'}`}
    >
      {(timing === 'due' || isOverdue) && <TimingNote timing={timing} />}
      {!isAlone && (
        <DoseTitle
          time={time}
          title={t('dose.groupTitle', { count: doses.length })}
          isOverdue={isOverdue}
        />
      )}
      {!isAlone && pendingDoses.length > 0 && (
        <Button
          label={takeAllText}
          accessibilityLabel={t('dose.groupLabel', { action: takeAllText, time: formatTime(time) })}
          onPress={() => actions.setStatus(pendingDoses, 'taken')}
        />
      )}
      {doses.map((dose) => (
        <DoseRow
          key={dose.medicationId}
          dose={dose}
          isAlone={isAlone}
          isOverdue={isOverdue}
          actions={actions}
        />
      ))}
    </View>
  );
});
