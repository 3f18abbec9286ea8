import { issueLinkCode, seedPatient } from '../../dev/demo/seedClinical';
import { defineScenarios, expect, TODAY, type ScenarioContext } from '../harness';
import { LONG_NAME, LONG_PATIENT } from '../harness/longTexts';
import {
  openClinicalTab,
  openHanaClinical,
  openLinkedClinical,
  submitLinkCode,
  updateSelfProfile,
} from '../harness/steps/clinical';

const CLINICAL_URL = /\/clinical\//;

async function openUnlinked({ page, phone, t, createAccount }: ScenarioContext) {
  await phone.launchApp(await createAccount());
  await openClinicalTab(page, t);
  await expect(page.getByText(t('clinical:link.title'))).toBeVisible();
}

async function openDemo(context: ScenarioContext) {
  await openHanaClinical(context, await context.createDemoAccount());
}

async function openEmpty(context: ScenarioContext) {
  const code = await issueLinkCode(context.backend, '山田 太郎');
  await openLinkedClinical(context, await context.createAccount(), code);
  return code;
}

async function openLong(context: ScenarioContext) {
  const code = await seedPatient(context.backend, LONG_PATIENT, TODAY);
  await openLinkedClinical(context, await context.createAccount(LONG_NAME), code);
}

async function openBeforeDownload({ page, phone, backend, t, createAccount }: ScenarioContext) {
  const account = await createAccount();
  await updateSelfProfile(account, { clinicalLinkCode: await issueLinkCode(backend, '山田 太郎') });
  await phone.launchApp(account);
  await openClinicalTab(page, t);
}

async function openPrescriptions({ page, t }: ScenarioContext) {
  await page.getByRole('tab', { name: t('clinical:segments.prescriptions') }).click();
}

async function openHistory({ page, t }: ScenarioContext, item: string) {
  await page.getByRole('button', { name: item }).first().click();
  await expect(page.getByRole('heading', { name: t('clinical:history.listTitle') })).toBeVisible();
}

async function openWishes({ page, t }: ScenarioContext) {
  await page.getByRole('button', { name: t('clinical:shortcuts.careWishes') }).click();
  await expect(page.getByRole('heading', { name: t('clinical:wishes.title') })).toBeVisible();
}

defineScenarios('clinical', [
  { name: 'unlinked', isFilled: true, setUp: openUnlinked },
  {
    name: 'invalid-code',
    async setUp(context) {
      const { page, t } = context;
      await openUnlinked(context);
      await submitLinkCode(page, t, 'ABCD-1234-EFGH');
      await expect(page.getByText(t('issues.unknownLinkCode'))).toBeVisible();
    },
  },
  {
    name: 'revoked',
    async setUp(context) {
      const { page, backend, t } = context;
      await backend.runClinicalCommand('revoke-code', await openEmpty(context));
      await page.getByRole('button', { name: t('clinical:refresh') }).click();
      await expect(page.getByText(t('clinical:link.revokedMessage'))).toBeVisible();
    },
  },
  {
    name: 'first-load',
    async setUp(context) {
      await context.page.route(CLINICAL_URL, () => undefined);
      await openBeforeDownload(context);
      await expect(context.page.getByText(context.t('clinical:loading'))).toBeVisible();
    },
  },
  {
    name: 'load-failed',
    async setUp(context) {
      await context.page.route(CLINICAL_URL, (route) => route.fulfill({ status: 500 }));
      await openBeforeDownload(context);
      await expect(context.page.getByText(context.t('clinical:loadFailed'))).toBeVisible();
    },
  },
  { name: 'empty', setUp: async (context) => void (await openEmpty(context)) },
  { name: 'tests', isFilled: true, setUp: openDemo },
  { name: 'tests-long', isFilled: true, setUp: openLong },
  {
    name: 'offline',
    async setUp(context) {
      await openDemo(context);
      await context.phone.setAirplaneMode(true);
      await expect(context.page.getByText(context.t('sync.offline')).last()).toBeVisible();
    },
  },
  {
    name: 'refresh-failed',
    async setUp(context) {
      const { page, t } = context;
      await openDemo(context);
      await page.route(CLINICAL_URL, (route) => route.fulfill({ status: 500 }));
      await page.getByRole('button', { name: t('clinical:refresh') }).click();
      await expect(page.getByText(t('clinical:refreshFailed'))).toBeVisible();
    },
  },
  {
    name: 'prescriptions',
    isFilled: true,
    async setUp(context) {
      await openDemo(context);
      await openPrescriptions(context);
    },
  },
  {
    name: 'prescriptions-long',
    async setUp(context) {
      await openLong(context);
      await openPrescriptions(context);
    },
  },
  {
    name: 'history',
    isFilled: true,
    async setUp(context) {
      await openDemo(context);
      await openHistory(context, 'ヘモグロビン');
    },
  },
  {
    name: 'history-long',
    async setUp(context) {
      await openLong(context);
      await openHistory(context, 'NT-proBNP');
    },
  },
  {
    name: 'history-qualitative',
    async setUp(context) {
      await openLong(context);
      await openHistory(context, 'HBs抗原');
    },
  },
  {
    name: 'wishes',
    isFilled: true,
    async setUp(context) {
      await openDemo(context);
      await openWishes(context);
    },
  },
  {
    name: 'wishes-empty',
    async setUp(context) {
      await openEmpty(context);
      await openWishes(context);
    },
  },
  {
    name: 'wishes-long',
    async setUp(context) {
      await openLong(context);
      await openWishes(context);
    },
  },
]);
