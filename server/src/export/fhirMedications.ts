import type { Dosage, MedicationAdministration, MedicationStatement } from 'fhir/r4.d.ts';
import type { LocalDate, Medication } from '../domain/records.ts';
import { createNotes, createReference, toFhirString } from './fhirElements.ts';
import type { LoggedDose } from './profileRecords.ts';
import { listSchedulePeriods, type SchedulePeriod } from './schedulePeriods.ts';

const DAYS_OF_WEEK = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

function createDosage(period: SchedulePeriod, index: number, asNeeded: boolean): Dosage {
  const { times, weekdays, doseText, startDate, endDate } = period;
  return {
    sequence: index + 1,
    text: toFhirString(doseText),
    asNeededBoolean: asNeeded,
    timing: {
      repeat: {
        boundsPeriod: { start: startDate, end: endDate ?? undefined },
        timeOfDay: times.length > 0 ? times.map((time) => `${time}:00`) : undefined,
        dayOfWeek: weekdays
          ? DAYS_OF_WEEK.filter((_, dayIndex) => weekdays.includes(dayIndex + 1))
          : undefined,
      },
    },
  };
}

function getStatus(medication: Medication, today: LocalDate): MedicationStatement['status'] {
  if (medication.startDate > today) return 'intended';
  return (medication.endDate ?? today) < today ? 'completed' : 'active';
}

export function createMedicationStatement(
  medication: Medication,
  today: LocalDate,
): MedicationStatement {
  return {
    resourceType: 'MedicationStatement',
    id: medication.id,
    status: getStatus(medication, today),
    medicationCodeableConcept: { text: toFhirString(medication.name) },
    subject: createReference(medication.profileId),
    effectivePeriod: { start: medication.startDate, end: medication.endDate ?? undefined },
    dosage: listSchedulePeriods(medication).map((period, index) =>
      createDosage(period, index, medication.asNeeded),
    ),
  };
}

export function createMedicationAdministration(dose: LoggedDose): MedicationAdministration {
  const statuses = { taken: 'completed', skipped: 'not-done', pending: 'unknown' } as const;
  return {
    resourceType: 'MedicationAdministration',
    id: dose.id,
    status: statuses[dose.status],
    medicationCodeableConcept: { text: toFhirString(dose.medication.name) },
    subject: createReference(dose.profileId),
    supportingInformation: [createReference(dose.medicationId)],
    effectiveDateTime: dose.scheduledAt,
    // `dosage` requires a quantity (invariant mad-1), and the app has only text.
    note: createNotes(dose.doseText),
  };
}
