import type { Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';
import { PointsScreen } from './PointsScreen';

export type PointRouteParams = {
  Points: { profile: Profile };
};

export const pointRoutes = <Stack.Screen name="Points" component={PointsScreen} />;
