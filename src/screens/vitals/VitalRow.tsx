import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getLocalDate, getLocalTime } from '../../../server/src/domain/dates';
import type { Profile, Vital } from '../../../server/src/domain/records';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../hooks/useFormatter';
import { useVitalText } from './useVitalText';
import { VitalBadges } from './VitalBadges';

/** The form shows the whole note. */
const MAX_NOTE_LINES = 2;

interface VitalRowProps {
  profile: Profile;
  vital: Vital;
}

/** An imported record is read-only, so its row is not a button. */
export const VitalRow = memo(function VitalRow({ profile, vital }: VitalRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormatter();
  const { formatValues, getUnit } = useVitalText();
  const openForm = (): void => navigation.navigate('VitalForm', { profile, vital });
  return (
    <ListRow
      title={formatDay(getLocalDate(vital.measuredAt))}
      subtitle={formatTime(getLocalTime(vital.measuredAt))}
      trailing={
        <ValueText variant="title" value={formatValues(vital)} unit={getUnit(vital.type)} />
      }
      onPress={vital.source === 'manual' ? openForm : undefined}
    >
      {vital.note ? (
        <Text variant="caption" numberOfLines={MAX_NOTE_LINES} className="max-w-full">
          {vital.note}
        </Text>
      ) : null}
      <View className="max-w-full flex-row flex-wrap gap-1">
        <VitalBadges vital={vital} />
      </View>
    </ListRow>
  );
});
