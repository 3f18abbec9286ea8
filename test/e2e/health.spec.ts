import { randomUUID } from 'node:crypto';

import { expect, NOW, test, TODAY } from '../harness';
import { connectHealthStore, openHealthIntroduction, openHealthSettings } from '../harness/health';
import { getVisibleText } from '../harness/records';

test.use({ language: 'en' });

const getButton = (page, name) => page.getByRole('button', { name });
const getSyncedChip = (page) => getButton(page, /^Synced \d+:\d\d\./);

function listVitals(account, profileId = account.profileId) {
  return account.api.listRecords('vitals', { profileId });
}

async function getPointTotal(account) {
  const { items } = await account.api.sendRequest('GET', `/points?profileId=${account.profileId}`);
  return items.reduce((sum, event) => sum + event.points, 0);
}

async function addHana(account) {
  const id = randomUUID();
  await account.api.putRecords('profiles', [
    { id, name: 'Hana', isSelf: false, relation: 'parent', sex: 'f', createdAt: NOW.toISOString() },
  ]);
  return id;
}

async function switchToHana(page) {
  await getButton(page, 'switch person').click();
  await page.getByText('Hana', { exact: true }).click();
  await expect(getButton(page, 'Hana, switch person')).toBeVisible();
}

test('a sync shows 9,000 steps and awards 20 points once', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);

  await connectHealthStore(page, t);

  await expect(getVisibleText(page, '9,000')).toBeVisible();
  await expect.poll(() => getPointTotal(account)).toBe(20);
  const vitals = await listVitals(account);
  expect(vitals).toMatchObject([{ value1: 9_000, externalId: `steps:${TODAY}` }]);

  await phone.setTime(`${TODAY}T15:00:00+09:00`);
  await getSyncedChip(page).click();

  await expect(page.getByText('Synced 15:00')).toBeVisible();
  expect(await listVitals(account)).toEqual(vitals);
  expect(await getPointTotal(account)).toBe(20);
});

for (const [kind, title, step] of [
  ['healthConnect', 'Ayumi is not allowed to read Health Connect', 'Turn on “Allow all”'],
  ['appleHealth', 'No data found in Apple Health', 'Tap “Turn On All”'],
]) {
  test(`after a denial in ${kind}, a banner explains and manual entry saves`, async ({
    page,
    phone,
    account,
    t,
  }) => {
    await phone.updateHealthStore({ kind, permission: 'denied' });
    await phone.launchApp(account);

    await connectHealthStore(page, t, kind);

    await expect(page.getByRole('alert').filter({ hasText: title })).toContainText(step);

    await getButton(page, 'Enter steps').click();
    await page.getByRole('textbox', { name: 'Steps' }).fill('5200');
    await getButton(page, 'Save').click();

    await expect
      .poll(() => listVitals(account))
      .toMatchObject([{ value1: 5_200, source: 'manual' }]);
  });
}

test('access granted in the system settings takes effect on return', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.updateHealthStore({ kind: 'healthConnect', permission: 'denied' });
  await phone.launchApp(account);
  await connectHealthStore(page, t, 'healthConnect');
  await expect(page.getByText('No access')).toBeVisible();

  await phone.updateHealthStore({ permission: 'granted' });
  await phone.enterForeground();

  await expect(getVisibleText(page, '9,000')).toBeVisible();
  await expect(page.getByText('not allowed to read')).toBeHidden();
});

test('an import that outlasts a profile switch stays with the self profile', async ({
  page,
  phone,
  account,
  t,
}) => {
  const hanaId = await addHana(account);
  await phone.updateHealthStore({ hasHistory: true, readBehavior: 'slow' });
  await phone.launchApp(account);
  await connectHealthStore(page, t);

  await switchToHana(page);
  await phone.updateHealthStore({ readBehavior: 'normal' });

  await expect
    .poll(async () => new Set((await listVitals(account)).map(({ type }) => type)).size)
    .toBe(9);
  expect(await listVitals(account, hanaId)).toEqual([]);
});

test('a family profile offers manual steps and no connection', async ({ page, phone, account }) => {
  await addHana(account);
  await phone.launchApp(account);

  await switchToHana(page);

  await expect(getButton(page, 'Enter steps')).toBeVisible();
  await expect(getButton(page, 'Apple Health')).toHaveCount(0);
});

test('an import works offline and is uploaded on reconnect', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await expect(page.getByText('Not connected')).toBeVisible();
  await phone.setAirplaneMode(true);

  await connectHealthStore(page, t);
  await expect(getVisibleText(page, '9,000')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listVitals(account)).toHaveLength(1);
});

test('a tap on the chip retries a failed sync', async ({ page, phone, account, t }) => {
  await phone.updateHealthStore({ readBehavior: 'rejected' });
  await phone.launchApp(account);
  await connectHealthStore(page, t);
  await expect(page.getByText('Sync failed')).toBeVisible();
  await phone.updateHealthStore({ readBehavior: 'normal' });

  await getButton(page, 'Sync failed').click();

  await expect(getSyncedChip(page)).toBeVisible();
});

test('nothing is connected on a phone that belongs to someone else', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await openHealthIntroduction(page, t);

  await getButton(page, 'Continue').click();
  await getButton(page, /^No$/).click();
  await getButton(page, 'Close').click();

  await expect(page.getByText('Not connected')).toBeVisible();
});

test('disconnecting keeps the steps and reads no more', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await connectHealthStore(page, t);
  await expect(getSyncedChip(page)).toBeVisible();
  await openHealthSettings(page, t);

  await getButton(page, 'Disconnect').click();
  await getButton(page.getByRole('dialog'), 'Disconnect').click();
  await expect(getButton(page, 'Request access')).toBeVisible();
  await phone.updateHealthStore({ todaySteps: 9_500 });
  await phone.restartApp();

  await expect(page.getByText('Not connected')).toBeVisible();
  await expect(getVisibleText(page, '9,000')).toBeVisible();
});
