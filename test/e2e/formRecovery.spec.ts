import { addDays } from '../../server/src/domain/dates';
import { createTimestamp, expect, test, TODAY } from '../harness';
import {
  getButton,
  getField,
  getVisibleText,
  pickValue,
  submitForm,
} from '../harness/steps/controls';
import { listPointEvents } from '../harness/steps/points';
import { putFamilyProfile, selectProfile } from '../harness/steps/profiles';
import { addRejectedVital, setClockTwoDaysFast } from '../harness/steps/rejections';
import { fillBloodPressure } from '../harness/steps/vitals';

test.use({ language: 'en' });

const YESTERDAY = addDays(TODAY, -1);
const TOMORROW = addDays(TODAY, 1);

test.describe('a vital that the server rejected as in the future', () => {
  test.beforeEach(async ({ page, phone, account, t }) => {
    await phone.launchApp(account);
    await addRejectedVital(phone, t);
    await getButton(page, t('actions.edit')).click();
    await expect(getField(page, t('vitals:form.systolic'))).toHaveValue('128');
  });

  test('loses its message once the date is corrected', async ({ page, t }) => {
    await expect(getVisibleText(page, t('issues.inFuture'))).toBeVisible();
    await pickValue(page, t, 'date', TODAY);

    await expect(getVisibleText(page, t('issues.inFuture'))).toBeHidden();
  });

  test('reaches the server with the corrected date', async ({ page, account, t }) => {
    await pickValue(page, t, 'date', TODAY);
    await submitForm(page, t);

    await expect.poll(() => listPointEvents(account)).toEqual([`${TODAY} bpMeasured 10`]);
  });
});

test('a rejected meal reaches the server with the corrected date', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await setClockTwoDaysFast(phone, t);
  await getButton(page, t('addRecord.meals')).click();
  await getField(page, t('meals:form.description')).fill('Udon');
  await submitForm(page, t);
  await getButton(page, t('sync.rejectedBanner', { count: 1 })).click();
  await getButton(page, t('actions.edit')).click();
  await pickValue(page, t, 'date', TODAY);
  await submitForm(page, t);

  await expect.poll(() => listPointEvents(account)).toEqual([`${TODAY} mealLogged 5`]);
});

test.describe('a blood pressure form that is resumed the next morning', () => {
  async function resumeNextMorning(phone) {
    await phone.setTime(createTimestamp(TOMORROW, '07:00'));
    await phone.enterForeground();
  }

  test.beforeEach(async ({ page, phone, account, t }) => {
    await phone.launchApp(account);
    await getButton(page, t('vitals:addType.bpSys_bpDia')).click();
    await expect(getField(page, t('vitals:form.systolic'))).toBeVisible();
  });

  test('moves to the new day if it was untouched', async ({ page, phone, account, t }) => {
    await resumeNextMorning(phone);
    await fillBloodPressure(page, t, '128', '82');
    await submitForm(page, t);

    await expect.poll(() => listPointEvents(account)).toEqual([`${TOMORROW} bpMeasured 10`]);
  });

  test('keeps the day of values that were already typed', async ({ page, phone, account, t }) => {
    await fillBloodPressure(page, t, '128', '82');
    await resumeNextMorning(phone);
    await submitForm(page, t);

    await expect.poll(() => listPointEvents(account)).toEqual([`${TODAY} bpMeasured 10`]);
  });

  test('keeps a date that the user chose', async ({ page, phone, account, t }) => {
    await pickValue(page, t, 'date', YESTERDAY);
    await resumeNextMorning(phone);
    await fillBloodPressure(page, t, '128', '82');
    await submitForm(page, t);

    await expect.poll(() => listPointEvents(account)).toEqual([`${YESTERDAY} bpMeasured 10`]);
  });
});

test('a save for a profile that another phone deleted names the cause', async ({
  page,
  phone,
  account,
  t,
}) => {
  const { profileId } = await putFamilyProfile(account, { name: 'Hana' });
  await phone.launchApp(account);
  await selectProfile(page, 'Hana');
  await getButton(page, t('vitals:addType.bpSys_bpDia')).click();
  await fillBloodPressure(page, t, '128', '82');
  await account.api.sendRequest('DELETE', `/profiles/${profileId}`);
  await phone.enterForeground();
  const hanaSwitcher = page.getByLabel(t('profiles:switcher.open', { name: 'Hana' }));
  await expect(hanaSwitcher).toHaveCount(0);
  await submitForm(page, t);

  await expect(page.getByRole('status')).toHaveText(t('errors.parentDeleted'));
});
