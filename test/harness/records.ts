import type { Locator, Page } from '@playwright/test';

import { createTimestamp } from '../../dev/demo/history';
import type { Award } from '../../server/src/domain/points';
import type { Meal, Vital, VitalType } from '../../server/src/domain/records';
import type { RecordSegment } from '../../src/navigation/stack';
import { createMeal, createVital } from '../factories';
import type { Translate } from '../translator';
import type { Account } from './accounts';
import { TODAY } from './environment';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

/** Covered screens and the other tabs stay in the document, so plain text needs this filter. */
export function getVisibleText(page: Page, text: string): Locator {
  const outsideHiddenScreen = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(outsideHiddenScreen).filter({ visible: true });
}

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

/** Stores each meal on the server. It is today's breakfast by default. */
export async function putMeals({ api, profileId }: Account, meals: Partial<Meal>[]): Promise<void> {
  const eatenAt = createTimestamp(TODAY, '07:30');
  await api.putRecords(
    'meals',
    meals.map((meal) => createMeal({ profileId, eatenAt, ...meal })),
  );
}

export async function openRecords(page: Page, t: Translate, segment: RecordSegment): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Records'), exact: true }).click();
  await page.getByRole('tab', { name: t(`recordSegments.${segment}`), exact: true }).click();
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

export async function submitForm(page: Page, t: Translate): Promise<void> {
  await getButton(page, t('actions.save')).click();
}

/** Opens Points from Home, through the steps ring or the points row. */
export async function openPoints(page: Page): Promise<void> {
  await page.getByRole('button', { name: /合計 [\d,]+ pt|points today/ }).click();
}

/** Sets the date or the time row of the open form. */
export async function pickValue(
  page: Page,
  t: Translate,
  row: 'date' | 'time',
  value: string,
): Promise<void> {
  const label = t(`dates.${row}`);
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.locator(`input[type=${row}]`).fill(value);
  await getButton(page, t('actions.done')).click();
}

/** The server's point events of the self profile, as `date reason points`, oldest first. */
export async function listPointEvents({ api, profileId }: Account): Promise<string[]> {
  const { items } = await api.sendRequest<{ items: Award[] }>(
    'GET',
    `/points?profileId=${profileId}`,
  );
  return items.map(({ date, reason, points }) => `${date} ${reason} ${points}`).sort();
}
