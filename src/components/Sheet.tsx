import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  memo,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../themes/ThemeProvider';
import { IconButton } from './Button';
import { Text } from './Text';

const ANIMATION_DURATION_MS = 300;
const CORNER_RADIUS = 28;

// The library's backdrop, background and handle have English labels; the Close button replaces them.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

interface SheetContentProps {
  title: string;
  /** Called by the Close button, a swipe, a tap on the backdrop and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
  sheetRef: Ref<BottomSheet>;
}

const SheetPanel = memo(function SheetPanel({
  sheetRef,
  title,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const titleRef = useRef<NativeText>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ANIMATION_DURATION_MS });

  function focusTitle(index: number): void {
    if (index >= 0 && titleRef.current) screenReader.moveFocus(titleRef.current);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      animationConfigs={animationConfigs}
      topInset={insets.top}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: CORNER_RADIUS,
        borderTopRightRadius: CORNER_RADIUS,
      }}
      onChange={focusTitle}
      onAnimate={(_fromIndex, toIndex) => toIndex < 0 && onClose()}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-2xl gap-1.5 self-center px-4 pt-2"
          style={{ paddingBottom: insets.bottom + 14 }}
        >
          <View className="h-1 w-11 self-center rounded-full bg-border" />
          <View className="flex-row items-center">
            <Text ref={titleRef} role="heading" variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon={X} variant="plain" label={t('actions.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

interface SheetProps extends SheetContentProps {
  isOpen: boolean;
}

/** Covers its parent. The caller hides what it covers from screen readers while `isOpen`. */
export function Sheet({ isOpen, ...content }: SheetProps): ReactElement | null {
  const sheetRef = useRef<BottomSheet>(null);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useAndroidBack(isOpen, content.onClose);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
      return;
    }
    sheetRef.current?.close();
    // The library does not report the end of an animation that it skipped or interrupted.
    const timer = setTimeout(() => setIsMounted(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <View aria-hidden={!isOpen} collapsable={false} className="absolute inset-0">
      <SheetPanel sheetRef={sheetRef} {...content} />
      {/* The second half of a double tap would hit the row that slides under the finger. */}
      {!isOpen && <View collapsable={false} className="absolute inset-0" />}
    </View>
  );
}
