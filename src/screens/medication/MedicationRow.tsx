import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Medication, Profile } from '../../../server/src/domain/records';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useScheduleText } from '../../hooks/useScheduleText';
import { useToday } from '../../hooks/useToday';
import { hasChangeFromTomorrow } from '../../lib/medication/scheduleChanges';
import { SyncBadge } from '../sync/SyncBadge';

interface MedicationRowProps {
  profile: Profile;
  medication: Medication;
  isEnded: boolean;
}

export function MedicationRow({ profile, medication, isEnded }: MedicationRowProps): ReactElement {
  const { t } = useTranslation('medication');
  const navigation = useNavigation();
  const today = useToday();
  const { formatDay, formatDateRange } = useFormatter();
  const { describeSchedule } = useScheduleText();
  const { id, name, startDate, endDate } = medication;
  const notes = [
    startDate > today && t('list.startsOn', { date: formatDay(startDate) }),
    endDate !== null && t('list.endsOn', { date: formatDay(endDate) }),
    hasChangeFromTomorrow(medication, today) && t('list.changesTomorrow'),
  ];
  return (
    <ListRow
      icon={Pill}
      tone={isEnded ? 'neutral' : 'success'}
      title={name}
      subtitle={describeSchedule(medication)}
      onPress={() => navigation.navigate('MedicationForm', { profile, medication })}
    >
      {isEnded && endDate !== null && (
        <Text variant="caption" color="muted">
          {formatDateRange(startDate, endDate)}
        </Text>
      )}
      <View className="max-w-full flex-row flex-wrap gap-1">
        {!isEnded && notes.map((note) => note && <Badge key={note} tone="accent" label={note} />)}
        <SyncBadge resource="medications" id={id} />
      </View>
    </ListRow>
  );
}
