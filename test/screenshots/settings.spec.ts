import { createMedication } from '../factories/records';
import { defineScenarios, expect } from '../harness';
import { getButton, getVisibleText } from '../harness/steps/controls';
import { MEDICATION_NAME } from '../harness/steps/medication';
import { putFamilyProfile } from '../harness/steps/profiles';
import { addRejectedVital } from '../harness/steps/rejections';
import { openSetting } from '../harness/steps/settings';
import { addBloodPressure } from '../harness/steps/vitals';

const TITLE_KEYS = {
  'text-size': 'settings:textSize.title',
  appearance: 'settings:appearance.title',
  language: 'settings:language.title',
  sync: 'settings:sync.title',
  export: 'settings:export.title',
  privacy: 'settings:privacy.title',
  about: 'settings:about.title',
  'sign-out': 'settings:signOut.title',
  'delete-account': 'settings:deleteAccount.title',
};

async function addUnsentVital({ page, phone, t, createAccount }) {
  await phone.launchApp(await createAccount());
  await expect(getButton(page, t('settings'))).toBeVisible();
  await phone.setAirplaneMode(true);
  await addBloodPressure(page, t);
}

/** Closes the app, and writes `value` under the account's `key`. */
async function replaceStoredValue(phone, key, value) {
  await phone.closeApp();
  const { storeId } = JSON.parse((await phone.readStorage()).session);
  await phone.writeStorage({ [`account/${storeId}/${key}`]: value });
}

async function showPendingRepair({ page, phone, t, createAccount }) {
  const account = await createAccount();
  await phone.launchApp(account);
  await expect(getButton(page, t('settings'))).toBeVisible();
  await replaceStoredValue(phone, `profile/${account.profileId}/medications/all`, '{');
  await phone.setAirplaneMode(true);
  await phone.launchApp();
  await expect(page.getByRole('alert').getByText(t('sync.repairingOffline'))).toBeVisible();
  return account;
}

defineScenarios('settings', [
  {
    name: 'list',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await getButton(page, t('settings')).click();
      await expect(page.getByText(t('settings:sections.display'), { exact: true })).toBeVisible();
    },
  },
  ...Object.entries(TITLE_KEYS).map(([name, titleKey]) => ({
    name,
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      await putFamilyProfile(account, { name: '花' });
      await phone.launchApp(account);
      await openSetting(page, t, titleKey);
      await expect(
        page.getByRole('heading', { name: new RegExp(t(titleKey)) }).first(),
      ).toBeVisible();
    },
  })),
  {
    name: 'license',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openSetting(page, t, 'settings:about.title');
      await page.getByRole('button', { name: 'Rubik' }).click();
      await expect(page.getByRole('heading', { name: 'Rubik' })).toBeVisible();
    },
  },
  {
    name: 'sync-offline',
    async setUp(context) {
      await addUnsentVital(context);
      await openSetting(context.page, context.t, 'settings:sync.title');
      await expect(
        context.page.getByText(context.t('settings:sync.states.offline.message')),
      ).toBeVisible();
    },
  },
  {
    name: 'sync-rejected',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await addRejectedVital(phone, t);
      await expect(getButton(page, t('settings:sync.discard'))).toBeVisible();
    },
  },
  {
    name: 'sync-discard-medication',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      const record = createMedication({ profileId: account.profileId, name: MEDICATION_NAME });
      const entry = {
        sequence: 0,
        resource: 'medications',
        id: record.id,
        record,
        editedAt: record.updatedAt,
        serverVersion: null,
        needsResend: false,
        state: { status: 'rejected', httpStatus: 422, issues: [] },
      };
      await phone.launchApp(account);
      await expect(getButton(page, t('settings'))).toBeVisible();
      await replaceStoredValue(phone, 'queue/0', JSON.stringify({ version: 1, items: [entry] }));
      await phone.launchApp();
      await getButton(page, t('sync.rejectedBanner', { count: 1 })).click();
      await getButton(page, t('settings:sync.discard')).click();
      await expect(
        getButton(page, t('settings:sync.discardDialogs.medication.confirm')),
      ).toBeVisible();
    },
  },
  { name: 'sync-repair-pending', isFilled: true, setUp: showPendingRepair },
  {
    name: 'sync-repair-pending-doses',
    isFilled: true,
    async setUp(context) {
      const { page, phone, t } = context;
      const { profileId } = await showPendingRepair(context);
      await phone.tapNotification(profileId);
      await expect(page.getByRole('heading', { name: t('medication:day.title') })).toBeVisible();
    },
  },
  {
    name: 'sign-out-unsent',
    async setUp(context) {
      await addUnsentVital(context);
      await openSetting(context.page, context.t, 'settings:signOut.title');
      await expect(
        getButton(context.page, context.t('settings:signOut.confirmUnsent')),
      ).toBeVisible();
    },
  },
  ...['purple', 'green', 'red'].map((accent) => ({
    name: `accent-${accent}`,
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.writeStorage({ preferences: JSON.stringify({ accent }) });
      await phone.launchApp(await createDemoAccount());
      await expect(getVisibleText(page, t('home:activity.pointsToday'))).toBeVisible();
    },
  })),
]);
