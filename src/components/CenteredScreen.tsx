import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenGradient } from './Gradient';

/** The gradient with centered content and no header, for moments outside the navigation. */
export function CenteredScreen({ children }: { children?: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScreenGradient />
      <ScrollView
        tabIndex={0}
        contentContainerClassName="w-full max-w-2xl grow justify-center gap-gap self-center p-screen"
      >
        {children}
      </ScrollView>
    </View>
  );
}
