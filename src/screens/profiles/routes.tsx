import type { Profile } from '../../../server/src/domain/records';
import { FORM_OPTIONS, Stack } from '../../navigation/stack';
import { ProfileFormScreen } from './ProfileFormScreen';

export type ProfileRouteParams = {
  /** Without `profile` the form adds a family member. */
  ProfileForm: { profile?: Profile };
};

export const profileRoutes = (
  <Stack.Screen name="ProfileForm" component={ProfileFormScreen} options={FORM_OPTIONS} />
);
