import type { Locator, Page } from '@playwright/test';

import { createTimestamp } from '../../../dev/demo/history';
import type { Vital, VitalType } from '../../../server/src/domain/records';
import { createVital } from '../../factories/records';
import type { Translate } from '../../support/translator';
import type { Account } from '../accounts';
import { TODAY } from '../environment';
import { getButton, getField, submitForm } from './controls';
import { openRecords } from './records';

/** Stores each vital on the server. It is a blood pressure of this morning by default. */
export async function putVitals(
  { api, profileId }: Account,
  vitals: Partial<Vital>[],
): Promise<void> {
  const measuredAt = createTimestamp(TODAY, '07:10');
  await api.putRecords(
    'vitals',
    vitals.map((vital) => createVital({ profileId, measuredAt, ...vital })),
  );
}

export function listVitals({ api, profileId }: Account): Promise<Vital[]> {
  return api.listRecords('vitals', { profileId });
}

export function getVitalCard(page: Page, t: Translate, type: VitalType): Locator {
  return page.getByRole('button', { name: new RegExp(`^${t(`vitals:types.${type}`)} \\d.*, `) });
}

export async function openVitalDetail(page: Page, t: Translate, type: VitalType): Promise<void> {
  await openRecords(page, t, 'vitals');
  await getVitalCard(page, t, type).click();
}

export async function openVitalForm(page: Page, t: Translate, type: VitalType): Promise<void> {
  await openRecords(page, t, 'vitals');
  await getButton(page, t('addRecord.vitals')).click();
  await page.getByRole('radio', { name: t(`vitals:types.${type}`) }).click();
}

export async function fillBloodPressure(
  page: Page,
  t: Translate,
  systolic: string,
  diastolic: string,
): Promise<void> {
  await getField(page, t('vitals:form.systolic')).fill(systolic);
  await getField(page, t('vitals:form.diastolic')).fill(diastolic);
}

/** Starts on Home. */
export async function addBloodPressure(
  page: Page,
  t: Translate,
  systolic = '128',
  diastolic = '82',
): Promise<void> {
  await getButton(page, t('vitals:addType.bpSys_bpDia')).click();
  await fillBloodPressure(page, t, systolic, diastolic);
  await submitForm(page, t);
}
