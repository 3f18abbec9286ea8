import type { CheckResult, Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type CheckRouteParams = {
  CheckResult: { profile: Profile; result: CheckResult };
};

const Placeholder = (): null => null;

export const checkRoutes = (
  <>
    <Stack.Screen name="CheckResult" component={Placeholder} />
  </>
);
