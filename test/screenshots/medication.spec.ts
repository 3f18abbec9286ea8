import { addDays } from '../../server/src/domain/dates';
import { createVital } from '../factories/records';
import { createTimestamp, defineScenarios, expect, TODAY } from '../harness';
import { getButton } from '../harness/steps/controls';
import {
  getDoseButton,
  getRecordedDose,
  openMedicationForm,
  openMedicationList,
  openNewMedicationForm,
  openReminderSettings,
  putDoseLog,
  putMedication,
} from '../harness/steps/medication';
import { openSwitcher, selectProfile } from '../harness/steps/profiles';

const YESTERDAY = addDays(TODAY, -1);
const LONG_NAME =
  'フルチカゾンフランカルボン酸エステル・ビランテロールトリフェニル酢酸塩吸入用エリプタ 100μg 30吸入用';
const SEVEN_DRUGS = [
  { name: 'アムロジピン錠 5mg', times: ['08:00'] },
  { name: 'エルデカルシトールカプセル 0.5μg', doseText: '1カプセル', times: ['08:00'] },
  { name: 'ランソプラゾールOD錠 15mg', times: ['08:00'] },
  { name: 'リクシアナ錠 30mg', times: ['08:00'] },
  { name: '酸化マグネシウム錠 330mg', times: ['08:00', '12:00', '19:00'] },
  { name: 'メトホルミン錠 250mg', doseText: '2錠', times: ['08:00', '19:00'] },
  { name: 'デエビゴ錠 2.5mg', times: ['22:00'] },
];

async function waitForText({ page, t }, key, values = {}) {
  const text = page.getByText(t(key, values)).filter({ visible: true }).first();
  await expect(text).toBeVisible();
  return text;
}

async function scrollToTodayCard(context) {
  const title = await waitForText(context, 'medication:today.title');
  await title.evaluate((element) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    const offset = element.getBoundingClientRect().top - scroller.getBoundingClientRect().top;
    scroller.scrollTop += offset - 20;
  });
}

/** Launches at `time` with the doses up to `takenUntil` taken. */
async function launchWithDrugs(context, drugs, time, takenUntil = '') {
  const account = await context.createAccount();
  const measuredAt = createTimestamp(TODAY, '00:05');
  await account.api.putRecords('vitals', [
    createVital({ profileId: account.profileId, type: 'steps', value1: 6_420, measuredAt }),
  ]);
  for (const drug of drugs) {
    const medication = await putMedication(account, drug);
    for (const doseTime of medication.times.filter((other) => other <= takenUntil)) {
      await putDoseLog(account, medication, TODAY, doseTime);
    }
  }
  await context.phone.setTime(createTimestamp(TODAY, time));
  await context.phone.launchApp(account);
}

async function launchAsHana(context) {
  await context.phone.launchApp(await context.createDemoAccount());
  await selectProfile(context.page, '花');
}

async function openPrescriptions(context) {
  await launchAsHana(context);
  await openNewMedicationForm(context);
  await getButton(context.page, context.t('medication:prescription.choose')).click();
  await waitForText(context, 'medication:prescription.listed');
}

const createHomeScenario = (name, isFilled, ...launchArguments) => ({
  name,
  isFilled,
  async setUp(context) {
    await launchWithDrugs(context, ...launchArguments);
    await scrollToTodayCard(context);
  },
});

const createReminderScenario = (name, notificationState, key) => ({
  name,
  isFilled: name === 'reminders-denied',
  async setUp(context) {
    await context.phone.updateNotifications(notificationState);
    await context.phone.launchApp(await context.createDemoAccount());
    await openReminderSettings(context);
    await waitForText(context, key);
  },
});

defineScenarios('medication', [
  createHomeScenario('home-one-drug', true, [{}], '09:41', '08:00'),
  createHomeScenario('home-seven-drugs-due', false, SEVEN_DRUGS, '08:05'),
  createHomeScenario('home-seven-drugs-overdue', true, SEVEN_DRUGS, '19:45', '12:00'),
  createHomeScenario('home-finished', true, SEVEN_DRUGS, '22:10', '22:00'),
  createHomeScenario(
    'home-yesterday-unmarked',
    true,
    [{ startDate: YESTERDAY, times: ['23:30'] }],
    '00:10',
  ),
  createHomeScenario('home-nothing-scheduled', false, [{ weekdays: [1] }], '12:30'),
  createHomeScenario(
    'home-long-text',
    true,
    [{ name: LONG_NAME, doseText: '1吸入（吸入のあとは必ずうがいをする）' }],
    '12:30',
    '08:00',
  ),
  {
    name: 'home-as-needed',
    isFilled: true,
    async setUp(context) {
      const name = 'アセトアミノフェン錠 200mg';
      await launchWithDrugs(
        context,
        [{ times: ['08:00'] }, { name, asNeeded: true, times: [] }],
        '14:20',
        '08:00',
      );
      await getButton(context.page, context.t('medication:asNeeded.logLabel', { name })).click();
      await waitForText(context, 'medication:asNeeded.remove');
      await scrollToTodayCard(context);
    },
  },
  {
    name: 'home-offline',
    async setUp(context) {
      await launchWithDrugs(context, SEVEN_DRUGS.slice(0, 3), '08:05');
      await scrollToTodayCard(context);
      await context.phone.setAirplaneMode(true);
      await getDoseButton(context, 'taken', '08:00', SEVEN_DRUGS[0].name).click();
      await getDoseButton(context, 'skipped', '08:00', SEVEN_DRUGS[1].name).click();
      await waitForText(context, 'sync.pending');
      await scrollToTodayCard(context);
    },
  },
  {
    name: 'change-dialog',
    isFilled: true,
    async setUp(context) {
      await launchWithDrugs(context, [{}], '09:41', '08:00');
      await getRecordedDose(context, 'taken', '08:00').click();
      await waitForText(context, 'medication:dose.actions.pending');
    },
  },
  {
    name: 'switcher',
    async setUp(context) {
      await context.phone.launchApp(await context.createDemoAccount());
      await openSwitcher(context.page);
      const period = context.t('medication:periods.noon');
      await waitForText(context, 'medication:summary.unrecorded', { period });
    },
  },
  {
    name: 'list-empty',
    async setUp(context) {
      await launchWithDrugs(context, [], '12:30');
      await openMedicationList(context);
      await waitForText(context, 'medication:empty.listMessage');
    },
  },
  {
    name: 'list',
    isFilled: true,
    async setUp(context) {
      await context.phone.launchApp(await context.createDemoAccount());
      await openMedicationList(context);
      await getButton(context.page, context.t('medication:calendar.previous')).click();
      await (await waitForText(context, 'medication:list.ended', { total: 1 })).click();
    },
  },
  {
    name: 'list-long-text',
    async setUp(context) {
      const drugs = [
        { name: LONG_NAME, times: ['06:00', '09:00', '12:00', '15:00', '18:00', '21:00'] },
        { name: 'メトトレキサート', weekdays: [1, 2], startDate: addDays(TODAY, -4) },
        { name: 'ロキソプロフェン', asNeeded: true, times: [], endDate: addDays(TODAY, 5) },
        { name: 'プレドニゾロン', startDate: addDays(TODAY, 3) },
      ];
      await context.phone.updateNotifications({ permission: 'denied' });
      await launchWithDrugs(context, drugs, '12:30');
      await openMedicationList(context);
      await waitForText(context, 'medication:reminders.statuses.blocked');
    },
  },
  {
    name: 'day',
    isFilled: true,
    async setUp(context) {
      const account = await context.createAccount();
      const startDate = YESTERDAY;
      const first = await putMedication(account, { startDate });
      const second = await putMedication(account, { ...SEVEN_DRUGS[3], startDate });
      await putMedication(account, {
        name: 'ロキソプロフェン',
        asNeeded: true,
        times: [],
        startDate,
      });
      await putDoseLog(account, first, YESTERDAY, '08:00');
      await putDoseLog(account, second, YESTERDAY, '08:00', 'skipped');
      await context.phone.launchApp(account);
      await (await waitForText(context, 'medication:today.yesterday', { count: 1 })).click();
      await waitForText(context, 'medication:day.title');
    },
  },
  {
    name: 'form-errors',
    async setUp(context) {
      const { page, t } = context;
      await launchWithDrugs(context, [], '12:30');
      await openNewMedicationForm(context);
      await page.getByRole('radio', { name: t('medication:form.frequencies.weekly') }).click();
      await getButton(page, t('actions.save')).click();
      await waitForText(context, 'issues.timesRequired');
    },
  },
  {
    name: 'form-edit',
    isFilled: true,
    async setUp(context) {
      await launchWithDrugs(context, [{}], '12:30', '08:00');
      await openMedicationForm(context);
      await context.page.getByLabel(context.t('medication:form.doseText')).fill('2錠');
      await waitForText(context, 'medication:form.changeNotice.tomorrow');
    },
  },
  {
    name: 'form-delete',
    async setUp(context) {
      await launchWithDrugs(context, [{}], '12:30');
      await openMedicationForm(context);
      await getButton(context.page, context.t('actions.delete')).click();
      await waitForText(context, 'medication:delete.message');
    },
  },
  { name: 'form-prescriptions', isFilled: true, setUp: openPrescriptions },
  {
    name: 'form-from-prescription',
    isFilled: true,
    async setUp(context) {
      await openPrescriptions(context);
      await context.page.getByRole('dialog').getByText('酸化マグネシウム錠').click();
      await waitForText(context, 'medication:prescription.doseNotCopied', { dose: '1日3錠' });
    },
  },
  createReminderScenario('reminders', {}, 'medication:reminders.example'),
  createReminderScenario(
    'reminders-denied',
    { promptAnswer: 'denied' },
    'medication:reminders.denied',
  ),
  createReminderScenario(
    'reminders-inexact',
    { allowsExactAlarms: false },
    'medication:reminders.inexact',
  ),
]);
