import { addDays } from '../../server/src/domain/dates';
import { createTimestamp, expect, test, TODAY } from '../harness';
import { getButton, getField, submitForm } from '../harness/steps/controls';
import { listPointEvents } from '../harness/steps/points';
import { openRecords, putMeals } from '../harness/steps/records';
import { putVitals } from '../harness/steps/vitals';

test.use({ language: 'en' });

const YESTERDAY = addDays(TODAY, -1);
const listMeals = ({ api, profileId }) => api.listRecords('meals', { profileId });
const getMealRow = (page, description) => page.getByRole('button', { name: description });

test('an offline meal is marked until the phone reconnects', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await openRecords(page, t, 'meals');
  await phone.setAirplaneMode(true);
  await getButton(page, 'Add a meal').click();
  await getField(page, 'What was eaten').fill('Soba');
  await submitForm(page, t);
  await expect(getMealRow(page, 'Soba')).toContainText('Waiting to send');
  await phone.setAirplaneMode(false);
  await expect(getMealRow(page, 'Soba')).not.toContainText('Waiting to send');
  expect(await listMeals(account)).toMatchObject([{ mealType: 'lunch', description: 'Soba' }]);
});

test('a recent description logs a meal from Home without typing', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putMeals(account, [{ description: 'Udon', eatenAt: createTimestamp(YESTERDAY, '12:00') }]);
  await phone.launchApp(account);
  await getButton(page, 'Add a meal').click();
  await getButton(page, 'Udon').click();
  await submitForm(page, t);
  await expect(page.getByRole('status')).toContainText('+5 pt');
  await expect(getButton(page, 'Meals today Lunch')).toBeVisible();
});

test('an empty slot of a past day adds that meal on that day', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await openRecords(page, t, 'meals');
  await page.getByRole('tab', { name: 'Yesterday' }).click();
  await getButton(page, 'Add Dinner').click();
  await getField(page, 'What was eaten').fill('Curry');
  await submitForm(page, t);
  await expect(getMealRow(page, 'Curry')).toBeVisible();
  await expect
    .poll(() => listMeals(account))
    .toMatchObject([{ mealType: 'dinner', eatenAt: createTimestamp(YESTERDAY, '18:30') }]);
});

test('the add button opens the form on the selected day', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await openRecords(page, t, 'meals');
  await page.getByRole('tab', { name: 'Yesterday' }).click();
  await getButton(page, t('addRecord.meals')).click();

  await expect(getButton(page, 'Date: Yesterday')).toBeVisible();
});

test('each invalid field shows its own message', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await getButton(page, 'Add a meal').click();
  await getField(page, 'Water with the meal').fill('5001');
  await submitForm(page, t);
  await expect(page.getByRole('alert')).toHaveText([
    'Please fill this in',
    'Enter a value from 0 to 5,000',
  ]);
});

test.describe('with a breakfast and a water record', () => {
  test.beforeEach(async ({ page, phone, account, t }) => {
    await putMeals(account, [{ description: 'Toast', waterMl: 150 }]);
    await putVitals(account, [{ type: 'water', value1: 1_000 }]);
    await phone.launchApp(account);
    await openRecords(page, t, 'meals');
  });

  test("editing the meal's water changes the day's total", async ({ page, t }) => {
    await expect(getButton(page, 'Total water 1,150 ml')).toBeVisible();
    await getMealRow(page, 'Toast').click();
    await getButton(page, 'Glass 200 ml').click();
    await submitForm(page, t);
    await expect(getButton(page, 'Total water 1,200 ml')).toBeVisible();
  });

  test('Undo restores the deleted meal and its points', async ({ page, account }) => {
    await getMealRow(page, 'Toast').click();
    await getButton(page, 'Delete this meal').click();
    await expect.poll(() => listPointEvents(account)).toEqual([]);
    await getButton(page, 'Undo').click();
    await expect(getMealRow(page, 'Toast')).toBeVisible();
    await expect.poll(() => listPointEvents(account)).toEqual([`${TODAY} mealLogged 5`]);
  });
});
