import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Medication, Profile } from '../../../server/src/domain/records';
import { Divider, RowCard } from '../../components/Card';
import { CardSlice } from '../../components/CardSlice';
import { Icon } from '../../components/Icon';
import { ROW_CLASS_NAME, RowContent } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Text } from '../../components/Text';
import { useMedicationsByStatus } from '../../hooks/records/useMedications';
import { TabList, TabScroll } from '../shell/TabScreen';
import { HistoryCalendar } from './HistoryCalendar';
import { MedicationRow } from './MedicationRow';
import { NoMedication } from './NoMedication';
import { ReminderStatus } from './ReminderStatus';

interface CurrentMedicationsProps {
  profile: Profile;
  medications: Medication[];
}

function CurrentMedications({ profile, medications }: CurrentMedicationsProps): ReactElement {
  const { t } = useTranslation('medication');
  return (
    <RowCard>
      {medications.length === 0 && (
        <Text color="muted" className="py-3">
          {t('list.noCurrent')}
        </Text>
      )}
      {medications.map((medication, index) => (
        <Fragment key={medication.id}>
          {index > 0 && <Divider />}
          <MedicationRow profile={profile} medication={medication} isEnded={false} />
        </Fragment>
      ))}
    </RowCard>
  );
}

export function MedicationList({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('medication');
  const query = useMedicationsByStatus(profile.id);
  const [isEndedShown, setIsEndedShown] = useState(false);

  if (!query.data) {
    return (
      <TabScroll>
        <QueryFallback queries={[query]} />
      </TabScroll>
    );
  }
  const { current, ended } = query.data;
  if (current.length + ended.length === 0) {
    return (
      <TabScroll>
        <NoMedication profile={profile} message={t('empty.listMessage')} buttonVariant="primary" />
      </TabScroll>
    );
  }

  const header = (
    <View className="gap-gap">
      <CurrentMedications profile={profile} medications={current} />
      <HistoryCalendar profile={profile} />
      {current.some(({ asNeeded }) => !asNeeded) && <ReminderStatus profile={profile} />}
      {ended.length > 0 && (
        <CardSlice isFirst isLast={!isEndedShown}>
          <Pressable
            role="button"
            aria-expanded={isEndedShown}
            onPress={() => setIsEndedShown(!isEndedShown)}
            className={`${ROW_CLASS_NAME} active:opacity-60`}
          >
            <RowContent title={t('list.ended', { total: ended.length })} />
            <Icon icon={isEndedShown ? ChevronUp : ChevronDown} color="muted" />
          </Pressable>
        </CardSlice>
      )}
    </View>
  );
  return (
    <TabList
      ListHeaderComponent={header}
      data={isEndedShown ? ended : []}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={false} isLast={index === ended.length - 1}>
          <MedicationRow profile={profile} medication={item} isEnded />
        </CardSlice>
      )}
    />
  );
}
