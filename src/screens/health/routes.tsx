import { Stack } from '../../navigation/stack';

export type HealthRouteParams = {
  HealthIntroduction: undefined;
  HealthSettings: undefined;
};

const Placeholder = (): null => null;

export const healthRoutes = (
  <>
    <Stack.Screen name="HealthIntroduction" component={Placeholder} />
    <Stack.Screen name="HealthSettings" component={Placeholder} />
  </>
);
