import { Stack } from '../../navigation/stack';

export type AuthRouteParams = {
  Welcome: undefined;
};

const Placeholder = (): null => null;

export const authRoutes = (
  <>
    <Stack.Screen name="Welcome" component={Placeholder} />
  </>
);
export const selfProfileRoute = authRoutes;
