import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countDoses } from '../../../server/src/domain/doses';
import type { Profile } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { useDoses } from '../../hooks/records/useDoses';
import { findUnrecordedDose } from '../../lib/medication/dayPlan';
import { getDayPeriod } from '../../lib/medication/doseTiming';
import { useNow } from './useNow';

/** Says "not recorded" and never "not taken", as the person may have taken the dose. */
export function DoseSummaryBadge({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation('medication');
  const now = useNow();
  const { data: doses = [] } = useDoses(profile.id, { from: now.date, to: now.date });
  const { scheduled, taken } = countDoses(doses);
  const unrecordedDose = findUnrecordedDose(doses, now);

  if (scheduled === 0) return null;
  if (unrecordedDose) {
    const period = t(`periods.${getDayPeriod(unrecordedDose.time)}`);
    return <Badge tone="warning" icon={Clock} label={t('summary.unrecorded', { period })} />;
  }
  if (taken < scheduled) return <Badge label={t('summary.progress', { taken, scheduled })} />;
  return <Badge tone="success" icon={Check} label={t('summary.allTaken')} />;
}
