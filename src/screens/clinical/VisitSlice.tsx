import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardSlice } from '../../components/CardSlice';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { VisitItem } from '../../lib/clinical/grouping';

/** Keeps a full Japanese date on one line at a width of 320. */
const DATE_MAX_SCALE = 1.5;

interface VisitSliceProps {
  item: VisitItem<{ institution: string | null }>;
  children: ReactNode;
}

/** One row of a visit's card. The first row carries the date and the institution. */
export function VisitSlice({ item, children }: VisitSliceProps): ReactElement {
  const { formatDate } = useFormatter();
  const { record, date, isFirst, isLast } = item;
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      {isFirst && (
        <View className="pt-2.5">
          <Text role="heading" variant="heading" maxScale={DATE_MAX_SCALE}>
            {formatDate(date, 'full')}
          </Text>
          {record.institution !== null && (
            <Text variant="caption" color="muted">
              {record.institution}
            </Text>
          )}
        </View>
      )}
      {children}
    </CardSlice>
  );
}
