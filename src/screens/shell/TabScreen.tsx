import { useScrollToTop } from '@react-navigation/native';
import { memo, useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  View,
  type FlatListProps,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientFill, ScreenGradient } from '../../components/Gradient';
import { SCREEN_MARGIN } from '../../components/Screen';
import { useSession } from '../../hooks/session/useSession';
import { getTabBarOverlap } from '../../navigation/TabBar';
import { useTheme } from '../../themes/ThemeProvider';
import { TabHeader } from './TabHeader';
import { useTabProfile } from './TabProfileProvider';

/** Fades the content out behind the tab bar, so that none shows around the home bar. */
const BottomFade = memo(function BottomFade(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const color = useTheme().screenGradient.at(-1) ?? 'transparent';
  return (
    <View
      className="pointer-events-none absolute inset-x-0 bottom-0"
      style={{ height: getTabBarOverlap(bottom) }}
    >
      <GradientFill
        colors={[color, color]}
        offsets={[0, 0.5]}
        opacities={[0, 1]}
        end={{ x: 0, y: 1 }}
      />
    </View>
  );
});

/** The gradient and the profile header of a tab. Its content is a `TabScroll` or a `TabList`. */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <ScreenGradient />
      <View className="w-full max-w-2xl flex-1 self-center" style={{ paddingTop: top }}>
        <TabHeader />
        {children}
      </View>
      <BottomFade />
    </View>
  );
}

interface RefreshProps {
  /** What a pull does besides exchanging records with the server. It must not reject. */
  onPull?(): Promise<unknown>;
}

function useRefreshControl(onPull: RefreshProps['onPull']): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { sync } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([sync.syncNow(), onPull?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshContent()}
      tintColor={colors.text}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

function useContentStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: getTabBarOverlap(bottom) + SCREEN_MARGIN,
  };
}

/** Returns to the top on a profile switch. */
export function TabScroll({
  onPull,
  children,
}: RefreshProps & { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const profileId = useTabProfile().id;
  useScrollToTop(scrollRef);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [profileId]);
  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={useRefreshControl(onPull)}
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
    >
      <View className="gap-gap">{children}</View>
    </ScrollView>
  );
}

/** Items set their own vertical spacing. */
export function TabList<T>({ onPull, ...list }: RefreshProps & FlatListProps<T>): ReactElement {
  const listRef = useRef<FlatList<T>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      refreshControl={useRefreshControl(onPull)}
      contentContainerStyle={useContentStyle()}
      {...list}
    />
  );
}
