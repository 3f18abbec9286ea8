import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createTimestamp } from '../../../dev/demo/history';
import type { DoseStatus, Medication } from '../../../server/src/domain/records';
import { formatTime } from '../../../src/i18n/formatter';
import { createDoseLog, createMedication } from '../../factories/records';
import type { Translate } from '../../support/translator';
import type { Account } from '../accounts';
import { TODAY } from '../environment';
import { getButton } from './controls';
import { openRecords } from './records';

interface Ui {
  page: Page;
  t: Translate;
}

export const MEDICATION_NAME = 'アムロジピン';

/** Daily at 08:00 and 20:00 from today, unless `overrides` says otherwise. */
export async function putMedication(
  { api, profileId }: Account,
  overrides: Partial<Medication> = {},
): Promise<Medication> {
  const defaults = { name: MEDICATION_NAME, doseText: '1錠', startDate: TODAY };
  const medication = createMedication({ id: randomUUID(), profileId, ...defaults, ...overrides });
  await api.putRecords('medications', [medication]);
  return medication;
}

export async function putDoseLog(
  { api }: Account,
  { id: medicationId, profileId }: Medication,
  date: string,
  time: string,
  status: DoseStatus = 'taken',
): Promise<void> {
  const scheduledAt = createTimestamp(date, time);
  await api.putRecords('dose-logs', [
    createDoseLog({ medicationId, profileId, scheduledAt, loggedAt: scheduledAt, status }),
  ]);
}

export function getDoseButton(
  { page, t }: Ui,
  status: DoseStatus,
  time: string,
  name = MEDICATION_NAME,
): Locator {
  const action = t(`medication:dose.actions.${status}`);
  return getButton(page, t('medication:dose.label', { action, name, time: formatTime(time) }));
}

/** The control of a dose that is recorded with `status`. */
export function getRecordedDose(
  { page, t }: Ui,
  status: DoseStatus,
  time: string,
  name = MEDICATION_NAME,
): Locator {
  const statusText = t(`medication:dose.statuses.${status}`);
  return getButton(
    page,
    t('medication:dose.changeLabel', { status: statusText, name, time: formatTime(time) }),
  );
}

export async function openMedicationList({ page, t }: Ui): Promise<void> {
  await openRecords(page, t, 'medication');
}

export async function openNewMedicationForm(ui: Ui): Promise<void> {
  await openMedicationList(ui);
  await getButton(ui.page, ui.t('addRecord.medication')).first().click();
}

export async function openMedicationForm(ui: Ui, name = MEDICATION_NAME): Promise<void> {
  await openMedicationList(ui);
  await ui.page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

export async function openReminderSettings(ui: Ui): Promise<void> {
  await openMedicationList(ui);
  await ui.page.getByRole('button', { name: ui.t('medication:reminders.title') }).click();
}
