import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Card';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One item of a virtualized list. Consecutive slices look like a single `RowCard`. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  const top = isFirst ? 'rounded-t-card pt-1.5' : '';
  const bottom = isLast ? 'mb-gap rounded-b-card pb-1.5' : '';
  return (
    <View className={`bg-surface px-4 ${top} ${bottom}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
