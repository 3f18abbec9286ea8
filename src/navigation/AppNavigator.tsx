import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { CenteredScreen } from '../components/CenteredScreen';
import { hideToast } from '../components/Toast';
import { useAccountSetup } from '../hooks/session/useAccountSetup';
import { useSessionState } from '../hooks/session/useSession';
import { RestoringScreen } from '../screens/auth/RestoringScreen';
import { authRoutes, selfProfileRoute } from '../screens/auth/routes';
import { checkRoutes } from '../screens/checks/routes';
import { clinicalRoutes } from '../screens/clinical/routes';
import { healthRoutes } from '../screens/health/routes';
import { mealRoutes } from '../screens/meals/routes';
import { medicationRoutes } from '../screens/medication/routes';
import { pointRoutes } from '../screens/points/routes';
import { profileRoutes } from '../screens/profiles/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { summaryRoutes } from '../screens/summary/routes';
import { vitalRoutes } from '../screens/vitals/routes';
import { useTheme } from '../themes/ThemeProvider';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

function StackNavigator({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
    </NavigationContainer>
  );
}

function AccountNavigator(): ReactElement {
  const setup = useAccountSetup();
  // An Undo toast must not outlive the account that it belongs to.
  useEffect(() => hideToast, []);

  if (setup.status === 'loading') return <CenteredScreen />;
  if (setup.status === 'pulling') return <RestoringScreen {...setup} />;
  if (setup.status === 'needsSelfProfile') {
    return <StackNavigator key="setup">{selfProfileRoute}</StackNavigator>;
  }
  return (
    <StackNavigator key="main">
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {profileRoutes}
      {vitalRoutes}
      {pointRoutes}
      {medicationRoutes}
      {mealRoutes}
      {checkRoutes}
      {clinicalRoutes}
      {summaryRoutes}
      {healthRoutes}
      {settingsRoutes}
    </StackNavigator>
  );
}

export function AppNavigator(): ReactElement {
  const { status } = useSessionState();
  if (status === 'restoring') return <CenteredScreen />;
  if (status === 'signedOut') return <StackNavigator>{authRoutes}</StackNavigator>;
  return <AccountNavigator />;
}
