import type { Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type ProfileRouteParams = {
  ProfileForm: { profile?: Profile };
};

const Placeholder = (): null => null;

export const profileRoutes = (
  <>
    <Stack.Screen name="ProfileForm" component={Placeholder} />
  </>
);
