import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './components/ConfirmProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/Toast';
import { SessionProvider } from './hooks/session/SessionProvider';
import { PreferencesProvider } from './hooks/usePreferences';
import { ServicesContext } from './hooks/useServices';
import { LanguageProvider } from './i18n/LanguageProvider';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './platform/services';
import { ThemeProvider } from './themes/ThemeProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext.Provider value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <LanguageProvider>
                <ThemeProvider>
                  <ErrorBoundary>
                    <SessionProvider>
                      <ConfirmProvider>
                        <AppNavigator />
                      </ConfirmProvider>
                    </SessionProvider>
                    <ToastHost />
                  </ErrorBoundary>
                </ThemeProvider>
              </LanguageProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext.Provider>
  );
}
