import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { compareTimestamps } from '../../../server/src/domain/dates';
import { countDoses } from '../../../server/src/domain/doses';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../hooks/session/useSyncStatus';
import { listPlanDoses, type DayPlan } from '../../lib/medication/dayPlan';
import { SyncBadge } from '../sync/SyncBadge';

/** The title, the number of taken doses and, while offline, the newest log's pending mark. */
export function DayHeading({ title, plan }: { title: string; plan: DayPlan }): ReactElement {
  const { t } = useTranslation('medication');
  // Online, the mark would flash after each tap, and could move the buttons under it.
  const isOffline = useIsOffline();
  const doses = listPlanDoses(plan);
  const { taken, scheduled } = countDoses(doses);
  const newestLog = [...doses, ...plan.asNeededItems.flatMap((item) => item.uses)]
    .flatMap(({ log }) => log ?? [])
    .sort((left, right) => compareTimestamps(left.updatedAt, right.updatedAt))
    .pop();
  return (
    <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-gap pt-2">
      <Text role="heading" variant="heading" className="max-w-full grow">
        {title}
      </Text>
      {isOffline && newestLog && <SyncBadge resource="dose-logs" id={newestLog.id} />}
      {scheduled > 0 && (
        <Text color="muted" accessibilityLabel={t('today.progress', { taken, scheduled })}>
          {`${taken} / ${scheduled}`}
        </Text>
      )}
    </View>
  );
}
