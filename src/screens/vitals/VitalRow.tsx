import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getLocalDate, getLocalTime } from '../../../server/src/domain/dates';
import type { Vital } from '../../../server/src/domain/records';
import { ListRow } from '../../components/ListRow';
import { ValueText } from '../../components/ValueText';
import { useFormatter } from '../../hooks/useFormatter';
import { useVitalText } from './useVitalText';
import { VitalBadges } from './VitalBadges';

interface VitalRowProps {
  vital: Vital;
  onEdit(): void;
}

/** An imported record is read-only, so its row is not a button. */
export function VitalRow({ vital, onEdit }: VitalRowProps): ReactElement {
  const { formatDay, formatTime } = useFormatter();
  const { formatValues, getUnit } = useVitalText();
  return (
    <ListRow
      title={formatDay(getLocalDate(vital.measuredAt))}
      subtitle={[formatTime(getLocalTime(vital.measuredAt)), vital.note].filter(Boolean).join('  ')}
      trailing={
        <ValueText variant="title" value={formatValues(vital)} unit={getUnit(vital.type)} />
      }
      onPress={vital.source === 'manual' ? onEdit : undefined}
    >
      <View className="max-w-full flex-row flex-wrap gap-1">
        <VitalBadges vital={vital} />
      </View>
    </ListRow>
  );
}
