import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalTime } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { formatTime } from '../../i18n/formatter';
import { useTheme } from '../../themes/ThemeProvider';

/** A longer title takes the full width instead of wrapping in a narrow column. */
const MAX_SHARED_TITLE_LENGTH = 24;

interface DoseTitleProps {
  time?: LocalTime;
  title: string;
  isOverdue?: boolean;
  /** The amount or a badge: at the right, or under a long title. */
  children?: ReactNode;
}

export function DoseTitle({ time, title, isOverdue, children }: DoseTitleProps): ReactElement {
  const { isStacked } = useTheme();
  const canShareRow = !isStacked && title.length <= MAX_SHARED_TITLE_LENGTH;
  return (
    <View className={isStacked ? 'gap-1' : `flex-row gap-gap ${canShareRow ? 'items-center' : ''}`}>
      {time && (
        <Text
          weight="bold"
          color={isOverdue ? 'warning' : 'accent'}
          className="min-w-[52px] py-0.5"
        >
          {formatTime(time)}
        </Text>
      )}
      <View
        className={`flex-row flex-wrap items-center justify-between gap-x-gap gap-y-0.5 ${isStacked ? '' : 'flex-1'}`}
      >
        <Text weight="medium" className={`max-w-full py-0.5 ${canShareRow ? 'grow basis-28' : ''}`}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
