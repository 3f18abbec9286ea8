import type { Profile, Vital, VitalType } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type VitalRouteParams = {
  VitalForm: { profile: Profile; type?: VitalType; vital?: Vital };
  VitalDetail: { profile: Profile; type: VitalType };
};

const Placeholder = (): null => null;

export const vitalRoutes = (
  <>
    <Stack.Screen name="VitalForm" component={Placeholder} />
    <Stack.Screen name="VitalDetail" component={Placeholder} />
  </>
);
