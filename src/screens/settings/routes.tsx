import { Stack } from '../../navigation/stack';
import { SyncStatusScreen } from '../sync/SyncStatusScreen';
import { AboutScreen } from './AboutScreen';
import { AppearanceScreen } from './AppearanceScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ExportScreen } from './ExportScreen';
import { LanguageScreen } from './LanguageScreen';
import { LicenseScreen } from './LicenseScreen';
import type { LicensedPackage } from './licenses';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';
import { TextSizeScreen } from './TextSizeScreen';

export type SettingsRouteParams = {
  Settings: undefined;
  Language: undefined;
  Appearance: undefined;
  TextSize: undefined;
  SyncStatus: undefined;
  Export: undefined;
  Privacy: undefined;
  About: undefined;
  License: LicensedPackage;
  DeleteAccount: undefined;
};

export const settingsRoutes = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="Appearance" component={AppearanceScreen} />
    <Stack.Screen name="TextSize" component={TextSizeScreen} />
    <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="License" component={LicenseScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
