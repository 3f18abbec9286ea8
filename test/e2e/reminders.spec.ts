import { createTimestamp, expect, test, TODAY } from '../harness';
import { getButton } from '../harness/steps/controls';
import {
  getDoseButton,
  MEDICATION_NAME,
  openNewMedicationForm,
  openReminderSettings,
  putMedication,
} from '../harness/steps/medication';

const countReminders = async (phone) => (await phone.listScheduledNotifications()).length;

async function addMedication({ page, t }) {
  await openNewMedicationForm({ page, t });
  await page.getByLabel(t('medication:form.name')).fill(MEDICATION_NAME);
  await page.getByRole('checkbox', { name: t('medication:periods.evening') }).click();
  await getButton(page, t('actions.save')).click();
}

test('the first medication schedules reminders that name the person and not the drug', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await addMedication({ page, t });

  await expect.poll(() => countReminders(phone)).toBe(48);
  const [reminder] = await phone.listScheduledNotifications();
  expect(reminder).toMatchObject({
    fireAt: new Date(createTimestamp(TODAY, '19:00')),
    title: 'お薬の時間です',
    body: '太郎さんの19:00のお薬の時間です。',
  });
});

test('a dose that is marked early does not ring', async ({ page, phone, account, t }) => {
  await putMedication(account, { endDate: TODAY });
  await phone.launchApp(account);
  await expect.poll(() => countReminders(phone)).toBe(1);

  await getDoseButton({ page, t }, 'taken', '20:00').click();

  await expect.poll(() => countReminders(phone)).toBe(0);
});

test('a tap on a reminder opens that profile’s doses', async ({ page, phone, demoAccount, t }) => {
  await phone.launchApp(demoAccount);
  await expect.poll(() => countReminders(phone)).toBe(48);

  await phone.tapNotification(demoAccount.hanaId);

  await expect(page.getByRole('heading', { name: t('medication:day.title') })).toBeVisible();
  const hanaDose = getDoseButton({ page, t }, 'taken', '12:00', '酸化マグネシウム錠 330mg');
  await expect(hanaDose.last()).toBeVisible();
});

test('a tap that launches the app opens the doses', async ({ page, phone, account, t }) => {
  await putMedication(account);
  await phone.tapNotification(account.profileId);

  await phone.launchApp(account);

  await expect(page.getByRole('heading', { name: t('medication:day.title') })).toBeVisible();
});

test('a denial is explained, and allowing it in the settings starts the reminders', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.updateNotifications({ promptAnswer: 'denied' });
  await phone.launchApp(account);
  await addMedication({ page, t });
  await expect(page.getByRole('status')).toContainText(t('medication:reminders.deniedToast'));
  await openReminderSettings({ page, t });
  await expect(page.getByText(t('medication:reminders.denied'))).toBeVisible();

  await phone.updateNotifications({ permission: 'granted' });
  await phone.enterForeground();

  await expect(page.getByText(t('medication:reminders.denied'))).toBeHidden();
  await expect.poll(() => countReminders(phone)).toBe(48);
});

test('turning off one profile leaves the other’s reminders', async ({
  page,
  phone,
  demoAccount,
  t,
}) => {
  await phone.launchApp(demoAccount);
  await openReminderSettings({ page, t });

  await page.getByRole('switch', { name: '太郎' }).click();

  const listProfileIds = async () =>
    new Set((await phone.listScheduledNotifications()).map(({ profileId }) => profileId));
  await expect.poll(listProfileIds).toEqual(new Set([demoAccount.hanaId]));
});
