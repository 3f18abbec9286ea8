import { createEmail, defineScenarios, expect, NOW } from '../harness';
import { requestCode, signInByEmail } from '../harness/steps/auth';
import { getButton, getField } from '../harness/steps/controls';

async function openCodeScreen({ page, phone, t }) {
  await phone.launchApp();
  await requestCode(page, t, createEmail());
  await expect(page.getByText(t('auth:code.sender'))).toBeVisible();
}

defineScenarios('auth', [
  {
    name: 'welcome',
    isFilled: true,
    async setUp({ page, phone, t }) {
      await phone.launchApp();
      await expect(getButton(page, t('auth:welcome.start'))).toBeVisible();
    },
  },
  {
    name: 'welcome-expired',
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      await phone.launchApp(account);
      await expect(getButton(page, t('settings'))).toBeVisible();
      await account.api.sendRequest('POST', '/auth/sign-out-others');
      await phone.enterForeground();
      await expect(page.getByText(t('auth:welcome.expired'))).toBeVisible();
    },
  },
  {
    name: 'email',
    isFilled: true,
    async setUp({ page, phone, t }) {
      await phone.launchApp();
      await getButton(page, t('auth:welcome.start')).click();
      await getField(page, t('auth:email.label')).fill('taro@example.jp');
    },
  },
  {
    name: 'email-offline',
    async setUp({ page, phone, t }) {
      await phone.setAirplaneMode(true);
      await phone.launchApp();
      await requestCode(page, t, createEmail());
      await expect(page.getByText(t('errors.offline'))).toBeVisible();
    },
  },
  { name: 'code', isFilled: true, setUp: openCodeScreen },
  {
    name: 'code-wrong',
    async setUp({ page, phone, t }) {
      await openCodeScreen({ page, phone, t });
      await getField(page, t('auth:code.label')).fill('000000');
      await expect(page.getByText(t('issues.invalidCode'))).toBeVisible();
    },
  },
  {
    name: 'code-expired',
    async setUp({ page, phone, t }) {
      await openCodeScreen({ page, phone, t });
      await phone.setTime(new Date(NOW.getTime() + 15 * 60_000));
      await expect(page.getByText(t('auth:code.expired'))).toBeVisible();
    },
  },
  {
    name: 'name',
    isFilled: true,
    async setUp({ page, phone, backend, t }) {
      await phone.launchApp();
      await signInByEmail(page, t, backend, createEmail());
      await getField(page, t('auth:name.label')).fill('太郎');
    },
  },
  {
    name: 'restoring',
    isFilled: true,
    async setUp({ page, phone, t, createDemoAccount }) {
      // The second page never arrives, which holds the progress in view.
      await page.route(/\/changes\?.*cursor=/, () => {});
      await phone.launchApp(await createDemoAccount());
      await expect(page.getByText(/records received|件を受け取りました/)).toBeVisible();
      await expect(page.getByText(t('auth:restoring.title'))).toBeVisible();
    },
  },
  {
    name: 'restoring-offline',
    async setUp({ page, phone, t, createAccount }) {
      await phone.setAirplaneMode(true);
      await phone.launchApp(await createAccount());
      await expect(page.getByText(t('auth:restoring.pausedTitle'))).toBeVisible();
    },
  },
]);
