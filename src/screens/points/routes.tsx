import type { Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type PointRouteParams = {
  Points: { profile: Profile };
};

const Placeholder = (): null => null;

export const pointRoutes = (
  <>
    <Stack.Screen name="Points" component={Placeholder} />
  </>
);
