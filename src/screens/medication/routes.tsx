import type { LocalDate, Medication, Profile } from '../../../server/src/domain/records';
import { Stack } from '../../navigation/stack';

export type MedicationRouteParams = {
  MedicationForm: { profile: Profile; medication?: Medication };
  DayDoses: { profile: Profile; date: LocalDate };
  ReminderSettings: undefined;
};

const Placeholder = (): null => null;

export const medicationRoutes = (
  <>
    <Stack.Screen name="MedicationForm" component={Placeholder} />
    <Stack.Screen name="DayDoses" component={Placeholder} />
    <Stack.Screen name="ReminderSettings" component={Placeholder} />
  </>
);
