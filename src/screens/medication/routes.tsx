import type { LocalDate, Profile } from '../../../server/src/domain/records';
import { FORM_OPTIONS, Stack } from '../../navigation/stack';
import { DayDosesScreen } from './DayDosesScreen';
import { MedicationFormScreen } from './MedicationFormScreen';
import type { MedicationSource } from './medicationSchema';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';

export type MedicationRouteParams = {
  MedicationForm: { profile: Profile } & MedicationSource;
  DayDoses: { profile: Profile; date: LocalDate };
  ReminderSettings: undefined;
};

export const medicationRoutes = (
  <>
    <Stack.Screen name="MedicationForm" component={MedicationFormScreen} options={FORM_OPTIONS} />
    <Stack.Screen name="DayDoses" component={DayDosesScreen} />
    <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
  </>
);
