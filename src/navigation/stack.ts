import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { AuthRouteParams } from '../screens/auth/routes';
import type { CheckRouteParams } from '../screens/checks/routes';
import type { ClinicalRouteParams } from '../screens/clinical/routes';
import type { HealthRouteParams } from '../screens/health/routes';
import type { MealRouteParams } from '../screens/meals/routes';
import type { MedicationRouteParams } from '../screens/medication/routes';
import type { PointRouteParams } from '../screens/points/routes';
import type { ProfileRouteParams } from '../screens/profiles/routes';
import type { SettingsRouteParams } from '../screens/settings/routes';
import type { SummaryRouteParams } from '../screens/summary/routes';
import type { VitalRouteParams } from '../screens/vitals/routes';

export type RecordSegment = 'vitals' | 'medication' | 'meals';

export type TabParams = {
  Home: undefined;
  /** `mealDaysAgo` is relative to today, so that a list left open moves on at midnight. */
  Records: { segment?: RecordSegment; mealDaysAgo?: number } | undefined;
  Checks: undefined;
  Clinical: undefined;
};

/** Each area declares its routes and their parameters in its own `routes.tsx`. */
export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthRouteParams &
  CheckRouteParams &
  ClinicalRouteParams &
  HealthRouteParams &
  MealRouteParams &
  MedicationRouteParams &
  PointRouteParams &
  ProfileRouteParams &
  SettingsRouteParams &
  SummaryRouteParams &
  VitalRouteParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

/** Not `presentation: 'modal'`, which on iOS would cover toasts and dialogs. */
export const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends StackNavigator {}
}

type StackNavigator = typeof Stack;
