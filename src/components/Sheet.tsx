import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../themes/ThemeProvider';
import { IconButton } from './Button';
import { Text } from './Text';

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

/** `accessibilityViewIsModal` hides a view's siblings from VoiceOver, here the navigator. */
function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" className="absolute inset-0">
      {children}
    </View>
  );
}

interface SheetProps {
  /** Open with `present()`, close with `dismiss()`. */
  sheetRef: RefObject<BottomSheetModal | null>;
  title: string;
  children: ReactNode;
}

export function Sheet({ sheetRef, title, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const titleRef = useRef<NativeText>(null);
  const [isOpen, setIsOpen] = useState(false);
  useAndroidBack(isOpen, () => sheetRef.current?.dismiss());

  function handleChange(index: number): void {
    setIsOpen(index >= 0);
    if (index >= 0 && titleRef.current) screenReader.moveFocus(titleRef.current);
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      topInset={insets.top}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{ backgroundColor: colors.surface, borderTopLeftRadius: 28, borderTopRightRadius: 28 }}
      onChange={handleChange}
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
            <IconButton
              icon={X}
              variant="plain"
              label={t('actions.close')}
              onPress={() => sheetRef.current?.dismiss()}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
