import type { ReactElement } from 'react';
import { View } from 'react-native';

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
  const { formatDayAndTime } = useFormatter();
  const { formatValues, getUnit } = useVitalText();
  return (
    <ListRow
      title={formatDayAndTime(vital.measuredAt)}
      subtitle={vital.note ?? undefined}
      trailing={
        <ValueText variant="heading" value={formatValues(vital)} unit={getUnit(vital.type)} />
      }
      onPress={vital.source === 'manual' ? onEdit : undefined}
    >
      <View className="max-w-full flex-row flex-wrap gap-1">
        <VitalBadges vital={vital} />
      </View>
    </ListRow>
  );
}
