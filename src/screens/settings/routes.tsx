import { Stack } from '../../navigation/stack';

export type SettingsRouteParams = {
  Settings: undefined;
  SyncStatus: undefined;
};

const Placeholder = (): null => null;

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={Placeholder} />
    <Stack.Screen name="SyncStatus" component={Placeholder} />
  </>
);
