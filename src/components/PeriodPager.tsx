import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Text } from './Text';

interface PagerAction {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

interface PeriodPagerProps {
  title: string;
  previous: PagerAction;
  next: PagerAction;
  /** Shown beside the title. */
  children?: ReactNode;
}

/** The title of a week or a month between two arrows. */
export function PeriodPager({ title, previous, next, children }: PeriodPagerProps): ReactElement {
  return (
    <View className="-mx-2 -mt-2 flex-row items-center">
      <IconButton icon={ChevronLeft} variant="plain" {...previous} />
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2.5">
        <Text role="heading" weight="medium" maxScale={1.25} className="text-center">
          {title}
        </Text>
        {children}
      </View>
      <IconButton icon={ChevronRight} variant="plain" {...next} />
    </View>
  );
}
