import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';

interface AdaptiveRowProps {
  children: ReactNode;
  className?: string;
}

/** A row that becomes a column when text is large. Give flexible children `grow shrink`. */
export function AdaptiveRow({ children, className = '' }: AdaptiveRowProps): ReactElement {
  const { isStacked } = useTheme();
  const direction = isStacked ? 'flex-col' : 'flex-row items-center';
  return <View className={`gap-gap ${direction} ${className}`}>{children}</View>;
}

/** Children of equal width, such as two buttons or two fields; a column when text is large. */
export function EqualColumns({ children }: { children: ReactNode[] }): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View className={`gap-gap ${isStacked ? 'flex-col' : 'flex-row'}`}>
      {children.filter(Boolean).map((child, index) => (
        <View key={index} className={isStacked ? '' : 'flex-1'}>
          {child}
        </View>
      ))}
    </View>
  );
}
