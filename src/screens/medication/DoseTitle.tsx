import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LocalTime } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { useTheme } from '../../themes/ThemeProvider';

interface DoseTitleProps {
  time?: LocalTime;
  title: string;
  isOverdue?: boolean;
  /** The amount or a badge: at the right, or on its own line when text is large. */
  children?: ReactNode;
}

export function DoseTitle({ time, title, isOverdue, children }: DoseTitleProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View className={isStacked ? 'items-start gap-1' : 'flex-row items-center gap-gap'}>
      {time && (
        <Text weight="bold" color={isOverdue ? 'warning' : 'accent'}>
          {time}
        </Text>
      )}
      <Text weight="medium" className={isStacked ? 'max-w-full' : 'flex-1'}>
        {title}
      </Text>
      {children ? (
        <View className={isStacked ? 'max-w-full' : 'max-w-[50%]'}>{children}</View>
      ) : null}
    </View>
  );
}
