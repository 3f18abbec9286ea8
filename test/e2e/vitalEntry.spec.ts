import { addDays } from '../../server/src/domain/dates';
import { createTimestamp, expect, test, TODAY } from '../harness';
import {
  getButton,
  getField,
  getVisibleText,
  pickValue,
  submitForm,
} from '../harness/steps/controls';
import { listPointEvents, openPoints } from '../harness/steps/points';
import { openRecords } from '../harness/steps/records';
import {
  addBloodPressure,
  fillBloodPressure,
  getVitalCard,
  listVitals,
  openVitalForm,
  putVitals,
} from '../harness/steps/vitals';

test.use({ language: 'en' });

test.describe('from an account without records', () => {
  test.beforeEach(({ phone, account }) => phone.launchApp(account));

  test('a blood pressure appears in Vitals and earns 10 points', async ({ page, account, t }) => {
    await addBloodPressure(page, t, '128', '82');
    await expect(page.getByRole('status')).toContainText('+10 pt');
    await openRecords(page, t, 'vitals');
    await expect(getVitalCard(page, t, 'bpSys_bpDia')).toContainText('128/82');
    await page.getByRole('tab', { name: 'Home' }).click();
    await openPoints(page);
    await expect(getVisibleText(page, 'Measured blood pressure')).toBeVisible();
    await expect.poll(() => listPointEvents(account)).toEqual([`${TODAY} bpMeasured 10`]);
  });

  test('a blood pressure of 80/90 is not saved', async ({ page, account, t }) => {
    await addBloodPressure(page, t, '80', '90');
    await expect(page.getByRole('alert')).toHaveText('Systolic must exceed diastolic');
    expect(await listVitals(account)).toEqual([]);
  });

  test('two taps and the digits save a blood pressure and its pulse', async ({
    page,
    account,
    t,
  }) => {
    await getButton(page, 'Add blood pressure').click();
    await expect(getField(page, 'Systolic')).toBeFocused();
    await page.keyboard.type('1288270');
    await submitForm(page, t);
    await expect
      .poll(() => listVitals(account))
      .toEqual(
        expect.arrayContaining([
          expect.objectContaining({ type: 'bpSys_bpDia', value1: 128, value2: 82 }),
          expect.objectContaining({ type: 'heartRate', value1: 70 }),
        ]),
      );
  });

  test('the server accepts the limits that the form accepts', async ({ page, account, t }) => {
    await addBloodPressure(page, t, '60', '30');
    await expect.poll(() => listVitals(account)).toHaveLength(1);
    await addBloodPressure(page, t, '260', '160');
    await expect.poll(() => listVitals(account)).toHaveLength(2);
  });

  test('a time an hour ahead is refused at its row', async ({ page, t }) => {
    await getButton(page, 'Add blood pressure').click();
    await fillBloodPressure(page, t, '128', '82');
    await pickValue(page, t, 'time', '13:30');
    await submitForm(page, t);
    await expect(page.getByRole('alert')).toHaveText('This cannot be in the future');
  });

  test('full-width digits are saved as a number', async ({ page, account, t }) => {
    await openVitalForm(page, t, 'bodyTemp');
    await getField(page, 'Temperature').fill('３６．５');
    await submitForm(page, t);
    await expect.poll(() => listVitals(account)).toMatchObject([{ value1: 36.5 }]);
  });

  test('a double tap on Save adds one record', async ({ page, account, t }) => {
    await getButton(page, 'Add blood pressure').click();
    await fillBloodPressure(page, t, '128', '82');
    await getButton(page, 'Save').evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
    await expect(getVisibleText(page, '128/82')).toBeVisible();
    await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
    expect(await listVitals(account)).toHaveLength(1);
  });

  test('an offline vital is marked until the phone reconnects', async ({
    page,
    phone,
    account,
    t,
  }) => {
    await openVitalForm(page, t, 'weight');
    await phone.setAirplaneMode(true);
    await getField(page, 'Weight').fill('61.4');
    await submitForm(page, t);
    await expect(getVitalCard(page, t, 'weight')).toContainText('Waiting to send');
    await phone.setAirplaneMode(false);
    await expect(getVitalCard(page, t, 'weight')).not.toContainText('Waiting to send');
    expect(await listVitals(account)).toMatchObject([{ value1: 61.4 }]);
  });

  test('a backdated reading earns points on its own day and is not the latest', async ({
    page,
    account,
    t,
  }) => {
    const yesterday = addDays(TODAY, -1);
    await addBloodPressure(page, t, '128', '82');
    await getButton(page, 'Add blood pressure').click();
    await fillBloodPressure(page, t, '140', '90');
    await pickValue(page, t, 'date', yesterday);
    await submitForm(page, t);
    await expect(getVisibleText(page, '10 points today, 20 in total')).toBeVisible();
    await expect(getVisibleText(page, '128/82')).toBeVisible();
    await expect
      .poll(() => listPointEvents(account))
      .toEqual([`${yesterday} bpMeasured 10`, `${TODAY} bpMeasured 10`]);
  });

  test('a reading at 07:10 earns points on the local day, not the UTC day', async ({
    page,
    phone,
    account,
    t,
  }) => {
    const tomorrow = addDays(TODAY, 1);
    await phone.setTime(createTimestamp(tomorrow, '07:10'));
    await phone.enterForeground();
    await addBloodPressure(page, t, '128', '82');
    await expect(getVisibleText(page, '10 points today, 10 in total')).toBeVisible();
    await expect.poll(() => listPointEvents(account)).toEqual([`${tomorrow} bpMeasured 10`]);
  });

  test('a low SpO2 is saved, and then explained', async ({ page, account, t }) => {
    await openVitalForm(page, t, 'spo2');
    await getField(page, 'SpO2').fill('88');
    await submitForm(page, t);
    await expect(page.getByRole('dialog')).toContainText('This oxygen level is low');
    await expect.poll(() => listVitals(account)).toMatchObject([{ value1: 88 }]);
    await getButton(page, 'OK').click();
    await expect(getVitalCard(page, t, 'spo2')).toBeVisible();
  });

  test('a failed save is explained and keeps the digits', async ({ page, phone, t }) => {
    await getButton(page, 'Add blood pressure').click();
    await fillBloodPressure(page, t, '128', '82');
    await phone.setDiskFull(true);
    await submitForm(page, t);
    await expect(page.getByRole('status')).toContainText(t('errors.storage'));
    await expect(getField(page, 'Systolic')).toHaveValue('128');
  });

  test('closing a form with digits asks first', async ({ page, t }) => {
    await getButton(page, 'Add blood pressure').click();
    await fillBloodPressure(page, t, '128', '');
    await getButton(page, 'Close').click();
    await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  });
});

test('the form shows the last reading', async ({ page, phone, account }) => {
  await putVitals(account, [{ value1: 134, value2: 78 }]);
  await phone.launchApp(account);
  await getButton(page, 'Add blood pressure').click();
  await expect(getVisibleText(page, 'Last time: 134/78 mmHg (Today, 7:10)')).toBeVisible();
});
