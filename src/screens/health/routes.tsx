import { FORM_OPTIONS, Stack } from '../../navigation/stack';
import { HealthIntroductionScreen } from './HealthIntroductionScreen';
import { HealthSettingsScreen } from './HealthSettingsScreen';

export type HealthRouteParams = {
  HealthIntroduction: undefined;
  HealthSettings: undefined;
};

export const healthRoutes = (
  <>
    <Stack.Screen
      name="HealthIntroduction"
      component={HealthIntroductionScreen}
      options={FORM_OPTIONS}
    />
    <Stack.Screen name="HealthSettings" component={HealthSettingsScreen} />
  </>
);
