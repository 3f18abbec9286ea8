import type { Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';
import { CareWishesScreen } from './CareWishesScreen';
import { TestHistoryScreen } from './TestHistoryScreen';

export type ClinicalRouteParams = {
  CareWishes: { profile: Profile };
  TestHistory: { profile: Profile; item: string };
};

export const clinicalRoutes = (
  <>
    <Stack.Screen name="CareWishes" component={CareWishesScreen} />
    <Stack.Screen name="TestHistory" component={TestHistoryScreen} />
  </>
);
