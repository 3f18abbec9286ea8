import { useTranslation } from 'react-i18next';

import { getLocalDate, getLocalTime } from '../../../server/src/domain/dates';
import type { Dose } from '../../../server/src/domain/doses';
import type { DoseStatus } from '../../../server/src/domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import type { NamedDose } from '../../lib/medication/dayPlan';

interface DoseText {
  describeStatus(dose: Dose): string;
  /** The screen reader's label of the button that gives `dose` the `status`. */
  getActionLabel(dose: NamedDose, status: DoseStatus): string;
  getChangeLabel(dose: NamedDose): string;
}

export function useDoseText(): DoseText {
  const { t } = useTranslation('medication');
  const { formatTime } = useFormatter();

  function describeStatus({ status, date, log }: Dose): string {
    const loggedAt = log?.loggedAt;
    // The time of a correction on a later day says nothing about when the dose was taken.
    return status === 'taken' && loggedAt && getLocalDate(loggedAt) === date
      ? t('dose.takenAt', { time: formatTime(getLocalTime(loggedAt)) })
      : t(`dose.statuses.${status}`);
  }

  return {
    describeStatus,
    getActionLabel: ({ name, time }, status) =>
      t('dose.label', { action: t(`dose.actions.${status}`), name, time: formatTime(time) }),
    getChangeLabel: ({ name, time, status }) =>
      t('dose.changeLabel', { name, time: formatTime(time), status: t(`dose.statuses.${status}`) }),
  };
}
