import { expect, test, TODAY } from '../harness';
import { getVisibleText } from '../harness/steps/controls';
import {
  connectHealthStore,
  openHealthIntroduction,
  openHealthSettings,
} from '../harness/steps/health';
import { listPointEvents } from '../harness/steps/points';
import { putFamilyProfile, selectProfile } from '../harness/steps/profiles';
import { listVitals } from '../harness/steps/vitals';

test.use({ language: 'en' });

const getMatchingButton = (page, name) => page.getByRole('button', { name });
const getSyncedChip = (page) => getMatchingButton(page, /^Synced \d+:\d\d\./);

test.describe('with 9,000 steps in the health store', () => {
  const STEP_EVENTS = [`${TODAY} steps5000 10`, `${TODAY} steps8000 10`];

  test.beforeEach(async ({ page, phone, account, t }) => {
    await phone.launchApp(account);
    await connectHealthStore(page, t);
  });

  test('a sync shows the steps and awards 20 points', async ({ page, account }) => {
    await expect(getVisibleText(page, '9,000')).toBeVisible();
    await expect.poll(() => listPointEvents(account)).toEqual(STEP_EVENTS);
  });

  test('a second sync adds no record and no points', async ({ page, phone, account }) => {
    await expect
      .poll(() => listVitals(account))
      .toMatchObject([{ value1: 9_000, externalId: `steps:${TODAY}` }]);
    const vitals = await listVitals(account);

    await phone.setTime(`${TODAY}T15:00:00+09:00`);
    await getSyncedChip(page).click();

    await expect(page.getByText('Synced 15:00')).toBeVisible();
    expect(await listVitals(account)).toEqual(vitals);
    expect(await listPointEvents(account)).toEqual(STEP_EVENTS);
  });
});

for (const [kind, title, step] of [
  ['healthConnect', 'Ayumi is not allowed to read Health Connect', 'Turn on “Allow all”'],
  ['appleHealth', 'No data found in Apple Health', 'Tap “Turn On All”'],
]) {
  test.describe(`after a denial in ${kind}`, () => {
    test.beforeEach(async ({ page, phone, account, t }) => {
      await phone.updateHealthStore({ kind, permission: 'denied' });
      await phone.launchApp(account);
      await connectHealthStore(page, t, kind);
      await expect(page.getByRole('alert').filter({ hasText: title })).toBeVisible();
    });

    test('a banner explains how to grant access', async ({ page }) => {
      await expect(page.getByRole('alert').filter({ hasText: title })).toContainText(step);
    });

    test('manual entry saves', async ({ page, account }) => {
      await getMatchingButton(page, 'Enter steps').click();
      await page.getByRole('textbox', { name: 'Steps' }).fill('5200');
      await getMatchingButton(page, 'Save').click();

      await expect
        .poll(() => listVitals(account))
        .toMatchObject([{ value1: 5_200, source: 'manual' }]);
    });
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
  const hana = await putFamilyProfile(account);
  await phone.updateHealthStore({ hasHistory: true, readBehavior: 'slow' });
  await phone.launchApp(account);
  await connectHealthStore(page, t);

  await selectProfile(page, 'Hana');
  await phone.updateHealthStore({ readBehavior: 'normal' });

  await expect
    .poll(async () => new Set((await listVitals(account)).map(({ type }) => type)).size)
    .toBe(9);
  expect(await listVitals(hana)).toEqual([]);
});

test('a family profile offers manual steps and no connection', async ({ page, phone, account }) => {
  await putFamilyProfile(account);
  await phone.launchApp(account);

  await selectProfile(page, 'Hana');

  await expect(getMatchingButton(page, 'Enter steps')).toBeVisible();
  await expect(getMatchingButton(page, 'Apple Health')).toHaveCount(0);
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

  await getMatchingButton(page, 'Sync failed').click();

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

  await getMatchingButton(page, 'Continue').click();
  await getMatchingButton(page, /^No$/).click();
  await getMatchingButton(page, 'Close').click();

  await expect(page.getByText('Not connected')).toBeVisible();
});

test('disconnecting keeps the steps and reads no more', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await connectHealthStore(page, t);
  await expect(getSyncedChip(page)).toBeVisible();
  await openHealthSettings(page, t);

  await getMatchingButton(page, 'Disconnect').click();
  await getMatchingButton(page.getByRole('dialog'), 'Disconnect').click();
  await expect(getMatchingButton(page, 'Request access')).toBeVisible();
  await phone.updateHealthStore({ todaySteps: 9_500 });
  await phone.restartApp();

  await expect(page.getByText('Not connected')).toBeVisible();
  await expect(getVisibleText(page, '9,000')).toBeVisible();
});
