import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalTime } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { useTheme } from '../../themes/ThemeProvider';

interface DoseTitleProps {
  time?: LocalTime;
  title: string;
  isOverdue?: boolean;
  /** The amount or a badge: at the right, or under a long title. */
  children?: ReactNode;
}

export function DoseTitle({ time, title, isOverdue, children }: DoseTitleProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row gap-gap'}>
      {time && (
        <Text weight="bold" color={isOverdue ? 'warning' : 'accent'} className="pt-0.5">
          {time}
        </Text>
      )}
      <View className="shrink grow flex-row flex-wrap items-center justify-between gap-x-gap gap-y-0.5">
        <Text weight="medium" className="max-w-full py-0.5">
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
