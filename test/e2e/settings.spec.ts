import { readFile } from 'node:fs/promises';

import { expect, test } from '../harness';
import { confirmDialog, getButton, getField, getVisibleText } from '../harness/steps/controls';
import { addRejectedVital } from '../harness/steps/rejections';
import { openSetting } from '../harness/steps/settings';
import { addBloodPressure, putVitals } from '../harness/steps/vitals';

test.use({ language: 'en' });

async function deleteAccount(page, t, confirmation) {
  await openSetting(page, t, 'settings:deleteAccount.title');
  await getField(page, t('settings:deleteAccount.label')).fill(confirmation);
  await getButton(page, t('settings:deleteAccount.button')).click();
}

async function exportRecords(page, t, format) {
  await openSetting(page, t, 'settings:export.title');
  await page.getByRole('radio', { name: t(`settings:export.formats.${format}.title`) }).click();
  const download = page.waitForEvent('download');
  await getButton(page, t('settings:export.button')).click();
  return readFile(await (await download).path());
}

test('sign-out leaves nothing of the account on the device', async ({
  page,
  phone,
  demoAccount,
  t,
}) => {
  await phone.updateNotifications({ permission: 'granted' });
  await phone.launchApp(demoAccount);
  await expect.poll(() => phone.listScheduledNotifications()).not.toEqual([]);
  await openSetting(page, t, 'settings:signOut.title');
  await confirmDialog(page, t('settings:signOut.title'));
  await expect(getButton(page, t('auth:welcome.start'))).toBeVisible();

  const readRemains = async () => [
    ...Object.keys(await phone.readStorage()),
    await phone.readKeychain(),
    ...(await phone.listScheduledNotifications()),
  ];
  await expect.poll(readRemains).toEqual(['preferences', null]);
});

test('sign-out warns about unsent records', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await expect(getButton(page, t('settings'))).toBeVisible();
  await phone.setAirplaneMode(true);
  await addBloodPressure(page, t);
  await openSetting(page, t, 'settings:signOut.title');

  await expect(page.getByText(t('settings:signOut.unsentMessage', { count: 1 }))).toBeVisible();
});

test('signing out other devices returns them to sign-in', async ({
  page,
  phone,
  secondPhone,
  account,
  t,
}) => {
  await secondPhone.launchApp(account);
  await expect(getButton(secondPhone.page, t('settings'))).toBeVisible();
  await phone.launchApp(account);
  await openSetting(page, t, 'settings:signOutOthers.title');
  await confirmDialog(page, t('settings:signOutOthers.title'));
  await expect(page.getByText(t('settings:signOutOthers.done'))).toBeVisible();
  await secondPhone.enterForeground();

  await expect(secondPhone.page.getByText(t('auth:welcome.expired'))).toBeVisible();
});

test('deleting the account ends its other sessions', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await deleteAccount(page, t, 'さくじょ');
  await expect(page.getByText(t('settings:deleteAccount.done'))).toBeVisible();

  await expect(account.api.listRecords('profiles')).rejects.toThrow('401');
});

test('the account is kept without the typed confirmation', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await deleteAccount(page, t, 'yes');
  await expect(page.getByText(t('settings:deleteAccount.mismatch'))).toBeVisible();

  expect(await account.api.listRecords('profiles')).toHaveLength(1);
});

test('the FHIR export holds the records', async ({ page, phone, account, t }) => {
  await putVitals(account, [{}]);
  await phone.launchApp(account);
  const bundle = JSON.parse((await exportRecords(page, t, 'fhir')).toString());

  expect(bundle.entry.map(({ resource }) => resource.resourceType)).toEqual([
    'Patient',
    'Observation',
  ]);
});

test('the CSV export is a ZIP file', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);

  expect((await exportRecords(page, t, 'csv')).subarray(0, 2).toString()).toBe('PK');
});

test('a rejected record shows the message of its field', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await addRejectedVital(phone, t);

  await expect(getVisibleText(page, t('issues.inFuture'))).toBeVisible();
});

test('a rejected record can be discarded', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await addRejectedVital(phone, t);
  await getButton(page, t('settings:sync.discard')).click();
  await confirmDialog(page, t('settings:sync.discard'));

  await expect(getVisibleText(page, t('settings:sync.states.synced.title'))).toBeVisible();
});

test('the chosen language stays after a restart', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await openSetting(page, t, 'settings:language.title');
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: '言語' })).toBeVisible();
  await expect.poll(async () => (await phone.readStorage()).preferences).toContain('"ja"');
  await phone.restartApp();

  await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible();
});
