import { addDays } from '../../server/src/domain/dates';
import type { VitalType } from '../../server/src/domain/records';
import { createTimestamp, defineScenarios, expect, TODAY, type ScenarioContext } from '../harness';
import { LONG_NAME } from '../harness/longTexts';
import { getButton, getField, getVisibleText, submitForm } from '../harness/steps/controls';
import { openRecords } from '../harness/steps/records';
import {
  fillBloodPressure,
  getVitalCard,
  openVitalDetail,
  openVitalForm,
  putVitals,
} from '../harness/steps/vitals';

const LONG_NOTE =
  '散歩から帰ってすぐに測りました。少し息が上がっていたので、次は休んでから測ります。'.repeat(3);

function showDemoDetail(type: VitalType, period: string) {
  return async ({ page, phone, t, createDemoAccount }: ScenarioContext) => {
    await phone.launchApp(await createDemoAccount());
    await openVitalDetail(page, t, type);
    await page.getByRole('tab', { name: t(`vitals:detail.periods.${period}`) }).click();
    await expect(page.getByRole('img', { name: t(`vitals:types.${type}`) })).toBeVisible();
  };
}

defineScenarios('vitals', [
  {
    name: 'list',
    isFilled: true,
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.launchApp(await createDemoAccount());
      await openRecords(page, t, 'vitals');
      await expect(getVitalCard(page, t, 'bpSys_bpDia')).toBeVisible();
    },
  },
  {
    name: 'list-empty',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openRecords(page, t, 'vitals');
      await expect(page.getByText(t('vitals:list.emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'list-sparse',
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      const getMorning = (dayOffset: number) => createTimestamp(addDays(TODAY, dayOffset), '07:00');
      await putVitals(account, [
        { value1: 260, value2: 30 },
        ...[0, -7, -14].map((dayOffset) => ({
          type: 'weight' as const,
          value1: 60,
          measuredAt: getMorning(dayOffset),
        })),
        { type: 'bodyTemp', value1: 36, measuredAt: getMorning(-400) },
        { type: 'steps', value1: 0, source: 'healthStore', externalId: 'steps' },
      ]);
      await phone.launchApp(account);
      await openRecords(page, t, 'vitals');
      await expect(getVitalCard(page, t, 'steps')).toBeVisible();
    },
  },
  {
    name: 'list-offline',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openVitalForm(page, t, 'bpSys_bpDia');
      await phone.setAirplaneMode(true);
      await fillBloodPressure(page, t, '128', '82');
      await submitForm(page, t);
      await expect(getVitalCard(page, t, 'bpSys_bpDia')).toContainText(t('sync.pending'));
    },
  },
  { name: 'detail-blood-pressure', isFilled: true, setUp: showDemoDetail('bpSys_bpDia', 'month') },
  { name: 'detail-blood-pressure-year', setUp: showDemoDetail('bpSys_bpDia', 'year') },
  { name: 'detail-weight-week', setUp: showDemoDetail('weight', 'week') },
  { name: 'detail-steps-week', isFilled: true, setUp: showDemoDetail('steps', 'week') },
  { name: 'detail-water', setUp: showDemoDetail('water', 'month') },
  {
    name: 'detail-empty',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await page
        .getByRole('button', { name: t('vitals:types.bpSys_bpDia') })
        .first()
        .click();
      await expect(page.getByText(t('vitals:detail.emptyTitle'))).toBeVisible();
    },
  },
  {
    name: 'detail-long',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount(LONG_NAME);
      const measuredAt = createTimestamp(addDays(TODAY, -400), '22:45');
      await putVitals(account, [
        { value1: 188, value2: 112, measuredAt, note: LONG_NOTE },
        { measuredAt, source: 'healthStore', externalId: 'reading' },
      ]);
      await phone.launchApp(account);
      await openVitalDetail(page, t, 'bpSys_bpDia');
      await expect(page.getByText(t('vitals:detail.noRecordsInPeriod'))).toBeVisible();
    },
  },
  {
    name: 'form-blood-pressure',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      await putVitals(account, [{ value1: 134, value2: 78 }]);
      await phone.launchApp(account);
      await getButton(page, t('vitals:addType.bpSys_bpDia')).click();
      await fillBloodPressure(page, t, '128', '102');
    },
  },
  {
    name: 'form-error',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openVitalForm(page, t, 'bpSys_bpDia');
      await fillBloodPressure(page, t, '80', '90');
      await submitForm(page, t);
      await expect(page.getByText(t('issues.systolicNotAboveDiastolic'))).toBeVisible();
    },
  },
  {
    name: 'form-water',
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openVitalForm(page, t, 'water');
      await page.getByRole('button', { name: t('vitals:waterPresets.200') }).click();
    },
  },
  {
    name: 'form-edit',
    async setUp({ page, phone, t, createAccount }) {
      const account = await createAccount();
      await putVitals(account, [{ type: 'weight', value1: 61.4, note: '起きてすぐ' }]);
      await phone.launchApp(account);
      await openVitalDetail(page, t, 'weight');
      await page.getByRole('button', { name: '起きてすぐ' }).click();
      await expect(getButton(page, t('vitals:form.delete'))).toBeVisible();
    },
  },
  {
    name: 'advice',
    isFilled: true,
    async setUp({ page, phone, t, createAccount }) {
      await phone.launchApp(await createAccount());
      await openVitalForm(page, t, 'spo2');
      await getField(page, t('vitals:types.spo2')).fill('88');
      await submitForm(page, t);
      await expect(getVisibleText(page, t('vitals:advice.lowOxygen.title'))).toBeVisible();
    },
  },
]);
