import { addDays } from '../../server/src/domain/dates';
import { createFormatter } from '../../src/i18n/formatter';
import { createTimestamp, expect, test, TODAY } from '../harness';
import { confirmDialog, getButton } from '../harness/steps/controls';
import {
  getDoseButton,
  getRecordedDose,
  MEDICATION_NAME,
  openMedicationForm,
  openMedicationList,
  openNewMedicationForm,
  putDoseLog,
  putMedication,
} from '../harness/steps/medication';
import { listPointEvents } from '../harness/steps/points';
import { selectProfile } from '../harness/steps/profiles';

const YESTERDAY = addDays(TODAY, -1);
const TOMORROW = addDays(TODAY, 1);

/** The server's doses of `date`, such as `08:00 taken`. */
async function listServerDoses({ api, profileId }, date = TODAY) {
  const doses = await api.listRecords('dose-logs', { profileId, from: date, to: date });
  return doses.map(({ scheduledAt, status }) => `${scheduledAt.slice(11, 16)} ${status}`);
}

const formatDoseAward = (date) => `${date} medAllTaken 10`;

async function changeDose(ui, time, from, to) {
  await getRecordedDose(ui, from, time).click();
  await ui.page.getByRole('radio', { name: ui.t(`medication:dose.actions.${to}`) }).click();
}

async function changeTime({ page, t }, period, time) {
  const label = t(`medication:periods.${period}`);
  await page.getByRole('button', { name: new RegExp(`^${label}: \\d`) }).click();
  await page.getByRole('dialog').locator('input').fill(time);
  await getButton(page, t('actions.done')).click();
}

test('taking both doses of a day marks it on the calendar and earns 10 points', async ({
  page,
  phone,
  account,
  t,
}) => {
  const ui = { page, t };
  await phone.launchApp(account);
  await getButton(page, t('medication:empty.add')).click();
  await page.getByLabel(t('medication:form.name')).fill(MEDICATION_NAME);
  await page.getByRole('checkbox', { name: t('medication:periods.morning') }).click();
  await page.getByRole('checkbox', { name: t('medication:periods.evening') }).click();
  await changeTime(ui, 'evening', '20:00');
  await getButton(page, t('actions.save')).click();

  await getDoseButton(ui, 'taken', '08:00').click();
  await getDoseButton(ui, 'taken', '20:00').click();

  await expect(page.getByRole('status')).toContainText(t('pointsEarned', { points: 10 }));
  await openMedicationList(ui);
  const date = createFormatter('ja', TODAY).formatDate(TODAY, 'dayWithWeekday');
  const mark = t('medication:calendar.marks.all');
  const day = getButton(page, t('medication:calendar.dayLabel', { date, mark }));
  await expect(day.locator('circle')).toHaveAttribute('fill', '#0B7038');
  await expect.poll(() => listPointEvents(account)).toEqual([formatDoseAward(TODAY)]);
});

test('a late dose marked after midnight belongs to its scheduled day', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putMedication(account, { startDate: YESTERDAY, times: ['23:30'] });
  await phone.setTime(createTimestamp(TODAY, '00:10'));
  await phone.launchApp(account);

  await getButton(page, t('medication:today.yesterday', { count: 1 })).click();
  await expect(
    page.getByRole('heading', { name: t('medication:day.heading', { day: t('dates.yesterday') }) }),
  ).toBeVisible();
  await getDoseButton({ page, t }, 'taken', '23:30').last().click();

  await expect.poll(() => listPointEvents(account)).toEqual([formatDoseAward(YESTERDAY)]);
  expect(await listServerDoses(account)).toEqual(['23:30 pending']);
});

test('Home shows the new day’s doses when it is resumed after midnight', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putDoseLog(account, await putMedication(account), TODAY, '08:00');
  await phone.launchApp(account);
  await expect(getRecordedDose({ page, t }, 'taken', '08:00')).toBeVisible();

  await phone.setTime(createTimestamp(TOMORROW, '00:05'));
  await phone.enterForeground();

  await expect(getDoseButton({ page, t }, 'taken', '08:00')).toBeVisible();
});

test('changing a dose to skipped and back removes and restores one award', async ({
  page,
  phone,
  account,
  t,
}) => {
  const medication = await putMedication(account);
  await putDoseLog(account, medication, TODAY, '08:00');
  await putDoseLog(account, medication, TODAY, '20:00');
  await phone.launchApp(account);

  await changeDose({ page, t }, '20:00', 'taken', 'skipped');
  await expect.poll(() => listPointEvents(account)).toEqual([]);
  await changeDose({ page, t }, '20:00', 'skipped', 'taken');

  await expect.poll(() => listPointEvents(account)).toEqual([formatDoseAward(TODAY)]);
});

test('a tap right after the next dose moved up marks nothing', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putMedication(account, { times: ['13:00', '20:00'] });
  await phone.launchApp(account);
  const firstButton = getDoseButton({ page, t }, 'taken', '13:00');
  const nextButton = getDoseButton({ page, t }, 'taken', '20:00');
  await nextButton.evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await nextButton.hover();

  // Taps from inside the page, so that the test does not race against the guard's timer.
  const hitsCardBehindButton = await nextButton.evaluate(
    async (next, first: HTMLElement) => {
      first.click();
      while (first.isConnected) await new Promise(requestAnimationFrame);
      const { x, y, width, height } = next.getBoundingClientRect();
      const target = document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement;
      target.click();
      return target !== next && target.contains(next);
    },
    await firstButton.elementHandle(),
  );

  expect(hitsCardBehindButton).toBe(true);
  await expect.poll(() => listServerDoses(account)).toEqual(['13:00 taken', '20:00 pending']);
});

test('a dose marked offline survives a restart and is sent on reconnect', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putMedication(account);
  await phone.launchApp(account);
  await expect(getDoseButton({ page, t }, 'taken', '08:00')).toBeVisible();
  await phone.setAirplaneMode(true);
  await getDoseButton({ page, t }, 'skipped', '08:00').click();
  await expect(page.getByText(t('sync.pending'))).toBeVisible();

  await phone.restartApp();
  await expect(getRecordedDose({ page, t }, 'skipped', '08:00')).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listServerDoses(account)).toEqual(['08:00 skipped', '20:00 pending']);
});

test('moving a dose that is already taken starts tomorrow, and says so', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putDoseLog(account, await putMedication(account, { times: ['12:00'] }), TODAY, '12:00');
  await phone.launchApp(account);
  await openMedicationForm({ page, t });

  await changeTime({ page, t }, 'noon', '13:00');
  await getButton(page, t('actions.save')).click();

  await expect(page.getByRole('status')).toContainText(t('medication:form.changeSaved.tomorrow'));
  await expect.poll(() => listServerDoses(account, TOMORROW)).toEqual(['13:00 pending']);
  expect(await listServerDoses(account)).toEqual(['12:00 taken']);
});

test('Stop taking keeps the recorded dose and drops the rest of the day', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putDoseLog(account, await putMedication(account), TODAY, '08:00');
  await phone.launchApp(account);
  await openMedicationForm({ page, t });

  await getButton(page, t('medication:stop.action')).click();
  await confirmDialog(page, t('medication:stop.action'));

  await expect(getButton(page, t('medication:list.ended', { total: 1 }))).toBeVisible();
  await expect.poll(() => listServerDoses(account)).toEqual(['08:00 taken']);
});

test('deleting a medication asks first and removes its doses', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putDoseLog(account, await putMedication(account), TODAY, '08:00');
  await phone.launchApp(account);
  await openMedicationForm({ page, t });

  await getButton(page, t('actions.delete')).click();
  await confirmDialog(page, t('actions.delete'));

  await expect(page.getByText(t('medication:empty.listMessage'))).toBeVisible();
  await expect.poll(() => listServerDoses(account)).toEqual([]);
});

test('an as-needed use is logged at the time of use and earns nothing', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putMedication(account, { asNeeded: true, times: [] });
  await phone.launchApp(account);

  await getButton(page, t('medication:asNeeded.logLabel', { name: MEDICATION_NAME })).dblclick();

  await expect
    .poll(() => listServerDoses(account))
    .toEqual([expect.stringMatching(/^12:3\d taken$/)]);
  expect(await listPointEvents(account)).toEqual([]);
});

test.describe('with a linked prescription', () => {
  test.beforeEach(async ({ page, phone, demoAccount, t }) => {
    await phone.launchApp(demoAccount);
    await selectProfile(page, '花');
    await openNewMedicationForm({ page, t });
    await getButton(page, t('medication:prescription.choose')).click();
  });

  test('the form copies the name and an amount per administration', async ({ page, t }) => {
    await page.getByRole('dialog').getByText('クエン酸第一鉄').click();

    await expect(page.getByLabel(t('medication:form.name'))).toHaveValue('クエン酸第一鉄Na錠 50mg');
    await expect(page.getByLabel(t('medication:form.doseText'))).toHaveValue('1錠');
    await expect(
      page.getByText(t('medication:prescription.usage', { usage: '1日1回 夕食後' })),
    ).toBeVisible();
  });

  test('the form leaves out a daily amount and warns of a listed drug', async ({ page, t }) => {
    const name = '酸化マグネシウム錠 330mg';
    await page.getByRole('dialog').getByText(name).click();

    await expect(page.getByText(t('medication:form.duplicate', { name }))).toBeVisible();
    await expect(page.getByLabel(t('medication:form.doseText'))).toHaveValue('');
  });
});
