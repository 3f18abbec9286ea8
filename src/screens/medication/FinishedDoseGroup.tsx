import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { LocalTime } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import type { DoseGroup, NamedDose } from '../../lib/medication/dayPlan';
import { DoseRow, type DoseActions } from './DoseRow';
import { DoseTitle } from './DoseTitle';
import { useDoseText } from './useDoseText';

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-1 py-2 active:opacity-60';

function OutcomeBadge({ doses }: { doses: NamedDose[] }): ReactElement {
  const { t } = useTranslation('medication');
  const taken = doses.filter((dose) => dose.status === 'taken').length;
  if (taken === doses.length) {
    return <Badge tone="success" icon={Check} label={t('dose.statuses.taken')} />;
  }
  if (taken === 0) return <Badge icon={Minus} label={t('dose.statuses.skipped')} />;
  return <Badge label={t('dose.partlyTaken', { taken, total: doses.length })} />;
}

interface FinishedDoseGroupProps {
  group: DoseGroup;
  isExpanded: boolean;
  /** Receives the group's time to expand it, and `null` to collapse it. */
  onExpandedTimeChange(time: LocalTime | null): void;
  actions: DoseActions;
}

/** One line, which leads to the correction of its doses. */
export const FinishedDoseGroup = memo(function FinishedDoseGroup({
  group: { time, doses },
  isExpanded,
  onExpandedTimeChange,
  actions,
}: FinishedDoseGroupProps): ReactElement {
  const { t } = useTranslation('medication');
  const { getChangeLabel } = useDoseText();
  const onlyDose = doses.length === 1 ? doses[0] : undefined;
  const toggleIcon = isExpanded ? ChevronUp : ChevronDown;
  const toggleGroup = (): void => onExpandedTimeChange(isExpanded ? null : time);
  return (
    <View>
      <Pressable
        role="button"
        aria-label={onlyDose && getChangeLabel(onlyDose)}
        aria-expanded={onlyDose ? undefined : isExpanded}
        onPress={onlyDose ? () => actions.openChangeDialog(onlyDose) : toggleGroup}
        className={ROW_CLASS_NAME}
      >
        <View className="flex-1">
          <DoseTitle
            time={time}
            title={onlyDose?.name ?? t('dose.groupTitle', { count: doses.length })}
          >
            <OutcomeBadge doses={doses} />
          </DoseTitle>
        </View>
        <View className="-mr-1.5">
          <Icon icon={onlyDose ? ChevronRight : toggleIcon} color="muted" size={20} />
        </View>
      </Pressable>
      {isExpanded && !onlyDose && (
        <View className="gap-3 pb-3.5">
          {doses.map((dose) => (
            <DoseRow
              key={dose.medicationId}
              dose={dose}
              isAlone={false}
              isOverdue={false}
              actions={actions}
            />
          ))}
        </View>
      )}
    </View>
  );
});
