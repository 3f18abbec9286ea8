import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorScrollingContext, useErrorScrolling } from './errorScrolling';
import { ScreenGradient } from './Gradient';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The `screen` spacing of tailwind.config.js, for styles that cannot use a class. */
export const SCREEN_MARGIN = 14;
/** Keeps a field's error or hint visible under the caret. */
const CARET_MARGIN = 56;

interface ScreenFrameProps extends ScreenHeaderProps {
  /** The main actions. They stay visible above the keyboard. */
  footer?: ReactNode;
  hasGradient?: boolean;
  children: ReactNode;
}

function ScreenFrame({
  footer,
  hasGradient,
  children,
  onFooterLayout,
  ...header
}: ScreenFrameProps & { onFooterLayout?(height: number): void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {hasGradient && <ScreenGradient />}
      <View
        className="w-full max-w-2xl flex-1 self-center"
        style={{ paddingTop: insets.top, paddingBottom: footer ? insets.bottom : 0 }}
      >
        <ScreenHeader {...header} />
        {children}
        {footer ? (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <View
              onLayout={(event) => onFooterLayout?.(event.nativeEvent.layout.height)}
              className={`gap-gap px-screen py-gap ${hasGradient ? '' : 'bg-background'}`}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

function useContentStyle(hasFooter: boolean): { paddingHorizontal: number; paddingBottom: number } {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SCREEN_MARGIN + (hasFooter ? 0 : bottom),
  };
}

interface ScreenProps extends ScreenFrameProps {
  /** A new value starts the content at the top again, such as on the next page of a flow. */
  contentKey?: string | number;
}

/** A stack screen with scrolling content. */
export function Screen({ children, contentKey, ...frame }: ScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollToError = useErrorScrolling(scrollRef, contentRef);
  const contentStyle = useContentStyle(Boolean(frame.footer));
  return (
    <ScreenFrame {...frame} onFooterLayout={setFooterHeight}>
      <KeyboardAwareScrollView
        key={contentKey}
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} className="gap-gap" style={contentStyle}>
          <ErrorScrollingContext.Provider value={scrollToError}>
            {children}
          </ErrorScrollingContext.Provider>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<T> extends Omit<ScreenFrameProps, 'children'> {
  /** Items set their own vertical spacing. */
  list: FlatListProps<T>;
}

/** A stack screen whose content is one virtualized list. */
export function ListScreen<T>({ list, ...frame }: ListScreenProps<T>): ReactElement {
  const contentStyle = useContentStyle(Boolean(frame.footer));
  return (
    <ScreenFrame {...frame}>
      <FlatList tabIndex={0} contentContainerStyle={contentStyle} {...list} />
    </ScreenFrame>
  );
}
