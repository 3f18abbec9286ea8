import { addDays, listDates } from '../../server/src/domain/dates';
import { VITAL_TYPES } from '../../server/src/domain/records';
import { VITAL_LIMITS } from '../../server/src/domain/vitals';
import { createTimestamp, expect, test, TODAY } from '../harness';
import { getButton, getVisibleText, pickValue, submitForm } from '../harness/steps/controls';
import { listPointEvents } from '../harness/steps/points';
import { openRecords } from '../harness/steps/records';
import {
  fillBloodPressure,
  getVitalCard,
  openVitalDetail,
  putVitals,
} from '../harness/steps/vitals';

test.use({ language: 'en' });

const getMorning = (dayOffset) => createTimestamp(addDays(TODAY, dayOffset), '07:10');
const getRow = (page, day) => page.getByRole('button', { name: new RegExp(`^${day} 7:10`) });

test.describe('with a blood pressure of this morning', () => {
  test.beforeEach(async ({ page, phone, account, t }) => {
    await putVitals(account, [{}]);
    await phone.launchApp(account);
    await openVitalDetail(page, t, 'bpSys_bpDia');
  });

  test('an edit replaces the record and moves its points', async ({ page, account, t }) => {
    await getRow(page, 'Today').click();
    await fillBloodPressure(page, t, '131', '79');
    await pickValue(page, t, 'date', addDays(TODAY, -1));
    await submitForm(page, t);
    await expect(getRow(page, 'Yesterday')).toContainText('131/79');
    await expect(getRow(page, 'Today')).toBeHidden();
    await expect
      .poll(() => listPointEvents(account))
      .toEqual([`${addDays(TODAY, -1)} bpMeasured 10`]);
  });

  test('Undo restores a deleted record and its points', async ({ page, account }) => {
    await getRow(page, 'Today').click();
    await getButton(page, 'Delete this record').click();
    await expect(getVisibleText(page, 'No records yet')).toBeVisible();
    await expect.poll(() => listPointEvents(account)).toEqual([]);
    await getButton(page, 'Undo').click();
    await expect(getRow(page, 'Today')).toContainText('128/82');
    await expect.poll(() => listPointEvents(account)).toHaveLength(1);
  });

  test('a single value is drawn as markers without a line', async ({ page }) => {
    const chart = page.getByRole('img', { name: 'Chart of Blood pressure' });
    await expect(chart.locator('circle')).toHaveCount(2);
    await expect(chart.locator('polyline')).toHaveCount(0);
  });
});

test('each of the nine types has a card with a chart', async ({ page, phone, account, t }) => {
  await putVitals(
    account,
    VITAL_TYPES.map((type) => ({ type, value1: VITAL_LIMITS[type].max })),
  );
  await phone.launchApp(account);
  await openRecords(page, t, 'vitals');
  await expect(page.getByRole('img', { name: /^Chart of / })).toHaveCount(9);
});

test('equal values are drawn as a flat line', async ({ page, phone, account, t }) => {
  await putVitals(
    account,
    [0, -1, -2].map((dayOffset) => ({
      type: 'weight',
      value1: 60,
      measuredAt: getMorning(dayOffset),
    })),
  );
  await phone.launchApp(account);
  await openRecords(page, t, 'vitals');
  await expect(
    getVitalCard(page, t, 'weight').getByRole('img').locator('polyline'),
  ).toHaveAttribute('points', /^[\d.]+,([\d.]+) [\d.]+,\1 [\d.]+,\1$/);
});

test('an imported record names its source and cannot be opened', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putVitals(account, [{ source: 'healthStore', externalId: 'reading' }]);
  await phone.launchApp(account);
  await openVitalDetail(page, t, 'bpSys_bpDia');
  await expect(getVisibleText(page, 'All records')).toBeVisible();
  await expect(getVisibleText(page, 'From Apple Health')).toBeVisible();
  await expect(getRow(page, 'Today')).toHaveCount(0);
});

test('each period has its own mean', async ({ page, phone, account, t }) => {
  await putVitals(account, [
    { type: 'weight', value1: 60 },
    { type: 'weight', value1: 62, measuredAt: getMorning(-7) },
    { type: 'weight', value1: 67, measuredAt: getMorning(-30) },
  ]);
  await phone.launchApp(account);
  await openVitalDetail(page, t, 'weight');
  for (const [period, mean] of [
    ['7 days', '60.0'],
    ['30 days', '61.0'],
    ['1 year', '63.0'],
  ]) {
    await page.getByRole('tab', { name: period }).click();
    await expect(page.getByRole('img', { name: `Average ${mean} kg` })).toBeVisible();
  }
});

test('scrolling reaches the oldest record of several pages', async ({
  page,
  phone,
  account,
  t,
}) => {
  const dates = listDates(addDays(TODAY, -139), TODAY);
  await putVitals(
    account,
    dates.map((date, index) => ({
      measuredAt: createTimestamp(date, '07:10'),
      note: `Day ${index}`,
    })),
  );
  await phone.launchApp(account);
  await openVitalDetail(page, t, 'bpSys_bpDia');
  await getRow(page, 'Today').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('Day 0')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
});
