import type { Dose } from '../../../server/src/domain/doses';
import type { LocalDate, Medication } from '../../../server/src/domain/records';
import { StoreError } from '../storage/errors';
import type { Store } from '../storage/store';
import { applyEdit, applyStop, type MedicationFields } from './scheduleChanges';

export type MedicationReference = Pick<Medication, 'id' | 'profileId'>;

/** Read at the time of the write, as a pull can change both while a form is open. */
async function readCurrentState(
  store: Store,
  { id, profileId }: MedicationReference,
  today: LocalDate,
): Promise<{ previous: Medication | null; todayDoses: Dose[] }> {
  const medications = await store.listMedications(profileId);
  return {
    previous: medications.find((medication) => medication.id === id) ?? null,
    todayDoses: await store.listDoses(profileId, { from: today, to: today }),
  };
}

export async function saveMedication(
  store: Store,
  reference: MedicationReference,
  fields: MedicationFields,
  today: LocalDate,
): Promise<void> {
  const { previous, todayDoses } = await readCurrentState(store, reference, today);
  const draft = previous
    ? applyEdit(previous, fields, todayDoses, today).medication
    : { ...reference, ...fields, pastSchedules: [] };
  await store.saveRecord('medications', draft, previous);
}

/** Returns the medication as it was before, for Undo. */
export async function stopMedication(
  store: Store,
  reference: MedicationReference,
  today: LocalDate,
): Promise<Medication> {
  const { previous, todayDoses } = await readCurrentState(store, reference, today);
  if (previous === null) {
    throw new StoreError('parentDeleted', `Medication ${reference.id} is deleted`);
  }
  await store.saveRecord('medications', applyStop(previous, todayDoses, today), previous);
  return previous;
}
