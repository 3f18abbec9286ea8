import type { Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type ClinicalRouteParams = {
  CareWishes: { profile: Profile };
};

const Placeholder = (): null => null;

export const clinicalRoutes = (
  <>
    <Stack.Screen name="CareWishes" component={Placeholder} />
  </>
);
