import { z } from 'zod';

import { addDays } from '../../../server/src/domain/dates';
import { validateMedication } from '../../../server/src/domain/medications';
import type { LocalDate, Medication } from '../../../server/src/domain/records';
import { addFieldIssues } from '../../lib/forms/zodIssues';
import type { MedicationFields } from '../../lib/medication/scheduleChanges';

export const FREQUENCIES = ['daily', 'weekly', 'asNeeded'] as const;

const valuesSchema = z.object({
  name: z.string(),
  doseText: z.string(),
  frequency: z.enum(FREQUENCIES),
  // Both are kept while the frequency hides them, so that switching back loses nothing.
  times: z.array(z.string()),
  weekdays: z.array(z.number()),
  startDate: z.string(),
  endDate: z.string().nullable(),
});

export type MedicationValues = z.infer<typeof valuesSchema>;

export function toMedicationFields(values: MedicationValues): MedicationFields {
  const { name, doseText, frequency, times, weekdays, startDate, endDate } = values;
  return {
    name: name.trim(),
    doseText: doseText.trim(),
    asNeeded: frequency === 'asNeeded',
    times: frequency === 'asNeeded' ? [] : [...times].sort(),
    weekdays: frequency === 'weekly' ? [...weekdays].sort() : null,
    startDate,
    endDate,
  };
}

export const medicationSchema = valuesSchema.transform((values, context) => {
  const fields = toMedicationFields(values);
  addFieldIssues(context, validateMedication(fields));
  return fields;
});

function getFrequency({ asNeeded, weekdays }: Medication): MedicationValues['frequency'] {
  if (asNeeded) return 'asNeeded';
  return weekdays === null ? 'daily' : 'weekly';
}

function toMedicationValues(medication: Medication): MedicationValues {
  const { name, doseText, times, weekdays, startDate, endDate } = medication;
  const frequency = getFrequency(medication);
  return { name, doseText, frequency, times, weekdays: weekdays ?? [], startDate, endDate };
}

export interface MedicationSource {
  /** The medication to edit. */
  medication?: Medication;
  /** Copied to a new medication, so that the days in between do not count as missed. */
  endedMedication?: Medication;
}

export function createInitialValues(
  { medication, endedMedication }: MedicationSource,
  today: LocalDate,
): MedicationValues {
  if (medication) return toMedicationValues(medication);
  if (endedMedication) {
    const startDate = endedMedication.endDate === today ? addDays(today, 1) : today;
    return { ...toMedicationValues(endedMedication), startDate, endDate: null };
  }
  return {
    name: '',
    doseText: '',
    frequency: 'daily',
    times: [],
    weekdays: [],
    startDate: today,
    endDate: null,
  };
}
