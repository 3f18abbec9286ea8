import { createEmail, expect, NOW, test } from '../harness';
import { requestCode, signInByEmail } from '../harness/steps/auth';
import { getButton, getField, getVisibleText } from '../harness/steps/controls';
import { putVitals } from '../harness/steps/vitals';

test.use({ language: 'en' });

const addMinutes = (minuteCount) => new Date(NOW.getTime() + minuteCount * 60_000);

test('a new account has a self profile, empty states and zero points', async ({
  page,
  phone,
  backend,
  t,
}) => {
  await phone.launchApp();
  await signInByEmail(page, t, backend, createEmail());
  await getField(page, t('auth:name.label')).fill('Taro');
  await getButton(page, t('auth:name.start')).click();

  await expect(getButton(page, t('profiles:switcher.open', { name: 'Taro' }))).toBeVisible();
  await expect(page.getByText('0 points today, 0 in total')).toBeVisible();
  await expect(page.getByText('No medication yet')).toBeVisible();
});

test('a returning user on a new phone gets the records without being asked for a name', async ({
  page,
  phone,
  backend,
  account,
  t,
}) => {
  await putVitals(account, [{ value1: 131, value2: 79 }]);
  await phone.launchApp();
  await signInByEmail(page, t, backend, account.email);

  await expect(getVisibleText(page, '131/79')).toBeVisible();
});

test('a code in full-width digits signs in', async ({ page, phone, backend, account, t }) => {
  await phone.launchApp();
  await requestCode(page, t, account.email);
  await expect(getField(page, t('auth:code.label'))).toBeVisible();
  const fullWidthCode = backend.mailbox
    .getLatestCode(account.email)
    .replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
  await getField(page, t('auth:code.label')).fill(fullWidthCode);

  await expect(page.getByRole('tab', { name: t('tabs.Home') })).toBeVisible();
});

test('a wrong code shows its message', async ({ page, phone, backend, t }) => {
  const email = createEmail();
  await phone.launchApp();
  await requestCode(page, t, email);
  await expect(getField(page, t('auth:code.label'))).toBeVisible();
  await getField(page, t('auth:code.label')).fill(
    backend.mailbox.getLatestCode(email) === '000000' ? '111111' : '000000',
  );

  await expect(page.getByText(t('issues.invalidCode'))).toBeVisible();
});

test('a code older than ten minutes is shown as expired', async ({ page, phone, t }) => {
  await phone.launchApp();
  await requestCode(page, t, createEmail());
  await expect(getField(page, t('auth:code.label'))).toBeVisible();
  await phone.setTime(addMinutes(12));

  await expect(page.getByText(t('auth:code.expired'))).toBeVisible();
});

test('a new code can be sent after the countdown', async ({ page, phone, backend, t }) => {
  const email = createEmail();
  await phone.launchApp();
  await requestCode(page, t, email);
  await expect(page.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  await phone.setTime(addMinutes(3));
  await getButton(page, t('auth:code.resend')).click();

  await expect
    .poll(() => backend.mailbox.listMail().filter((mail) => mail.recipient === email).length)
    .toBe(2);
});

test('the code screen names the sender to allow', async ({ page, phone, account, t }) => {
  const { address } = await account.api.sendRequest('GET', '/auth/mail-sender');
  await phone.launchApp();
  await requestCode(page, t, createEmail());

  await expect(getVisibleText(page, address)).toBeVisible();
});

test('too many code requests show how long to wait', async ({ page, phone, account, t }) => {
  const email = createEmail();
  for (let index = 0; index < 5; index += 1)
    await account.api.sendRequest('POST', '/auth/request-code', { email });
  await phone.launchApp();
  await requestCode(page, t, email);

  await expect(page.getByText(t('errors.rateLimited', { count: 15 }))).toBeVisible();
});

test('a mail outage is named as the cause', async ({ page, phone, backend, t }) => {
  backend.mailbox.setAccepting(false);
  await phone.launchApp();
  await requestCode(page, t, createEmail());

  await expect(page.getByText(t('errors.mailNotSent'))).toBeVisible();
});

test('a reinstall starts signed out although the keychain survives', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await expect(getButton(page, t('settings'))).toBeVisible();
  await phone.reinstallApp();

  await expect(getButton(page, t('auth:welcome.start'))).toBeVisible();
});
