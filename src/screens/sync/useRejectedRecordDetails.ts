import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '../../../server/src/domain/dates';
import type { Profile } from '../../../server/src/domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import type { RejectedRecord } from '../../lib/storage/types';
import { useVitalText } from '../vitals/useVitalText';

interface RejectedRecordDetails {
  description: string;
  /** Absent for a record that no form can correct. */
  openForm?(profile: Profile): void;
}

export function useRejectedRecordDetails({
  resource,
  record,
}: RejectedRecord): RejectedRecordDetails {
  const { t } = useTranslation('checks');
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatter();
  const { describeVital } = useVitalText();

  switch (resource) {
    case 'profiles':
      return {
        description: record.name,
        openForm: () => navigation.navigate('ProfileForm', { profile: record }),
      };
    case 'vitals':
      return {
        description: `${describeVital(record)}\n${formatDayAndTime(record.measuredAt)}`,
        openForm:
          record.source === 'manual'
            ? (profile): void => navigation.navigate('VitalForm', { profile, vital: record })
            : undefined,
      };
    case 'medications':
      return {
        description: record.name,
        openForm: (profile) =>
          navigation.navigate('MedicationForm', { profile, medication: record }),
      };
    case 'meals':
      return {
        description: `${record.description}\n${formatDayAndTime(record.eatenAt)}`,
        openForm: (profile) => navigation.navigate('MealForm', { profile, meal: record }),
      };
    case 'dose-logs':
      return {
        description: formatDayAndTime(record.scheduledAt),
        openForm: (profile) =>
          navigation.navigate('DayDoses', { profile, date: getLocalDate(record.scheduledAt) }),
      };
    case 'checks':
      return {
        description: `${t(`kinds.${record.kind}.name`)}\n${formatDayAndTime(record.takenAt)}`,
      };
  }
}
