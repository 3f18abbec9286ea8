import { defineScenarios, expect } from '../harness';
import { getButton } from '../harness/steps/controls';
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
      await expect(page.getByText(t('home:activity.pointsToday'))).toBeVisible();
    },
  })),
]);
