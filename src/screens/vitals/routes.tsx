import type { LocalDate, Profile, Vital, VitalType } from '../../../server/src/domain/records';
import { FORM_OPTIONS, Stack } from '../../navigation/stack';
import { VitalDetailScreen } from './VitalDetailScreen';
import { VitalFormScreen } from './VitalFormScreen';

export type VitalRouteParams = {
  /** Edits the manual record `vital`, or adds one. Without `type` the user chooses it. */
  VitalForm: { profile: Profile; vital?: Vital; type?: VitalType; date?: LocalDate };
  VitalDetail: { profile: Profile; type: VitalType };
};

export const vitalRoutes = (
  <>
    <Stack.Screen name="VitalForm" component={VitalFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="VitalDetail" component={VitalDetailScreen} />
  </>
);
