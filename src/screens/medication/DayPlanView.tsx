import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalTime, Profile } from '../../../server/src/domain/records';
import { Divider } from '../../components/Card';
import { ScreenTapGuard } from '../../components/TapGuard';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/forms/useFeedback';
import { useSetDoseStatus } from '../../hooks/records/useDoses';
import { useIsOffline, useIsRepairPending } from '../../hooks/session/useSyncStatus';
import {
  isFinished,
  type DayPlan,
  type DoseGroup,
  type NamedDose,
} from '../../lib/medication/dayPlan';
import { getDoseTiming, type DoseTiming } from '../../lib/medication/doseTiming';
import { useTheme } from '../../themes/ThemeProvider';
import { AsNeededRow } from './AsNeededRow';
import { FinishedDayNotice, YesterdayNotice } from './DayNotices';
import { DoseChangeDialog } from './DoseChangeDialog';
import type { DoseActions } from './DoseRow';
import { FinishedDoseGroup } from './FinishedDoseGroup';
import { OpenDoseGroup } from './OpenDoseGroup';
import { useNow } from './useNow';

interface DayPlanViewProps {
  profile: Profile;
  plan: DayPlan;
  /** For Home: finished groups collapse, and an as-needed use takes one tap. */
  isCompact: boolean;
  /** The card's position, if the content above it can change its height. */
  cardTop?: number;
}

export function DayPlanView({ profile, plan, isCompact, cardTop }: DayPlanViewProps): ReactElement {
  const { t } = useTranslation('medication');
  const now = useNow();
  const hasLargeText = useTheme().textScale > 1;
  const { saveWithFeedback } = useFeedback(profile.id);
  const setDoseStatus = useSetDoseStatus(profile.id);
  const [expandedTime, setExpandedTime] = useState<LocalTime | null>(null);
  const [changingDose, setChangingDose] = useState<NamedDose | null>(null);
  const isToday = plan.date === now.date;
  const actions = useMemo(
    (): DoseActions => ({
      setStatus: (doses, status) =>
        void saveWithFeedback(() => setDoseStatus({ doses, status }), null),
      openChangeDialog: setChangingDose,
    }),
    [saveWithFeedback, setDoseStatus],
  );
  const getTiming = (group: DoseGroup): DoseTiming | null =>
    isToday && !isFinished(group) ? getDoseTiming(group, now) : null;

  // Everything that moves or uncovers a button. A status moves others only when labels wrap.
  const layoutKey = JSON.stringify([
    [useIsOffline(), useIsRepairPending(), changingDose === null, expandedTime],
    [cardTop, plan.date, plan.previousPendingCount],
    plan.groups.map((group) => [group.time, isFinished(group), getTiming(group)]),
    plan.groups.map(({ doses }) => doses.map((dose) => [dose.name, hasLargeText && dose.status])),
    plan.asNeededItems.map(({ medication, uses }) => [medication.id, uses.length]),
  ]);

  return (
    <>
      <ScreenTapGuard layoutKey={layoutKey}>
        {isToday && <YesterdayNotice profile={profile} plan={plan} />}
        {isToday && <FinishedDayNotice plan={plan} />}
        {plan.groups.length === 0 && (
          <Text color="muted" className="py-2.5">
            {t(isToday ? 'today.noDoses' : 'day.noDoses')}
          </Text>
        )}
        {plan.groups.map((group, index) => (
          <Fragment key={group.time}>
            {index > 0 && <Divider />}
            {isCompact && isFinished(group) ? (
              <FinishedDoseGroup
                group={group}
                isExpanded={group.time === expandedTime}
                onExpandedTimeChange={setExpandedTime}
                actions={actions}
              />
            ) : (
              <OpenDoseGroup group={group} timing={getTiming(group)} actions={actions} />
            )}
          </Fragment>
        ))}
        {plan.asNeededItems.length > 0 && (
          <View className="gap-2 pb-2.5">
            <Divider />
            <Text role="heading" variant="caption" color="muted" className="pt-1">
              {t('asNeeded.title')}
            </Text>
            {plan.asNeededItems.map((item) => (
              <AsNeededRow
                key={item.medication.id}
                item={item}
                date={plan.date}
                asksForTime={!isCompact}
              />
            ))}
          </View>
        )}
      </ScreenTapGuard>
      {changingDose && (
        <DoseChangeDialog
          dose={changingDose}
          onDismiss={() => setChangingDose(null)}
          onSelect={(status) => {
            setChangingDose(null);
            actions.setStatus([changingDose], status);
          }}
        />
      )}
    </>
  );
}
