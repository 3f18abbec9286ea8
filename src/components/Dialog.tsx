import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeVariables } from '../themes/ThemeProvider';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** Android's back button calls it. */
  onDismiss(): void;
  /** Buttons that stay visible under the scrolling content. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Visible while mounted. */
export function Dialog({ title, onDismiss, actions, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  // An open keyboard would cover the buttons, or take the first tap to close.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ThemeVariables>
        <View
          className="flex-1 items-center justify-center bg-scrim px-5"
          style={{ paddingTop: insets.top + 10, paddingBottom: insets.bottom + 10 }}
        >
          <View className="max-h-full w-full max-w-md overflow-hidden rounded-3xl bg-surface">
            <ScrollView
              tabIndex={0}
              contentContainerClassName={`gap-3 px-5 pt-5 ${actions ? 'pb-2' : 'pb-5'}`}
              keyboardShouldPersistTaps="handled"
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
            {actions ? <View className="gap-gap px-5 pb-5 pt-3">{actions}</View> : null}
          </View>
        </View>
      </ThemeVariables>
    </Modal>
  );
}
