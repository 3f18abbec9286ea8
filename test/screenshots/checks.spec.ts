import { defineScenarios, expect } from '../harness';
import {
  answerQuestions,
  openCheckHistory,
  openChecks,
  openLatestAnswers,
  putChecks,
  startCheck,
} from '../harness/steps/checks';
import { getButton, getField, getVisibleText } from '../harness/steps/controls';
import { selectProfile } from '../harness/steps/profiles';

async function launchWithResults({ phone, createAccount }, kind, scores) {
  const account = await createAccount('花');
  await putChecks(account, kind, scores);
  await phone.launchApp(account);
}

async function openQuestion(context, kind, answerCount) {
  await launchWithResults(context, kind, []);
  await startCheck(context.page, context.t, kind);
  await answerQuestions(context.page, context.t, { kind, riskCount: 2, answerCount });
}

async function openResult(context, kind, scores) {
  const { page, t } = context;
  await launchWithResults(context, kind, scores);
  await openLatestAnswers(page, t);
  await getButton(page, t('checks:answers.showAdvice')).click();
  await expect(page.getByText(t('checks:advice.title'))).toBeVisible();
}

defineScenarios('checks', [
  {
    name: 'list',
    isFilled: true,
    async setUp({ page, phone, t, createDemoAccount }) {
      await phone.launchApp(await createDemoAccount());
      await selectProfile(page, '花');
      await openChecks(page, t);
      await expect(getVisibleText(page, t('checks:list.history'))).toHaveCount(3);
    },
  },
  {
    name: 'list-empty',
    async setUp(context) {
      await launchWithResults(context, 'frailty', []);
      await openChecks(context.page, context.t);
      await expect(getVisibleText(context.page, context.t('checks:list.start'))).toHaveCount(3);
    },
  },
  {
    name: 'list-draft',
    async setUp(context) {
      await openQuestion(context, 'frailty', 4);
      await getButton(context.page, context.t('actions.close')).click();
      await expect(context.page.getByText(context.t('checks:draft.resume'))).toBeVisible();
    },
  },
  {
    name: 'question',
    isFilled: true,
    async setUp(context) {
      await openQuestion(context, 'basicChecklist', 8);
      await context.page.getByRole('radio').first().click();
    },
  },
  {
    name: 'question-five-options',
    isFilled: true,
    setUp: (context) => openQuestion(context, 'lateElderly', 0),
  },
  { name: 'question-long', setUp: (context) => openQuestion(context, 'frailty', 4) },
  {
    name: 'question-bmi',
    async setUp(context) {
      const { page, t } = context;
      await openQuestion(context, 'basicChecklist', 11);
      await getButton(page, t('checks:bmi.open')).click();
      await getField(page, t('checks:bmi.height')).fill('148');
      await getField(page, t('checks:bmi.weight')).fill('43.5');
    },
  },
  {
    name: 'result',
    isFilled: true,
    setUp: (context) => openResult(context, 'basicChecklist', [6, 8]),
  },
  { name: 'result-robust', setUp: (context) => openResult(context, 'frailty', [0]) },
  { name: 'result-all-risks', setUp: (context) => openResult(context, 'basicChecklist', [25]) },
  {
    name: 'result-pending',
    async setUp(context) {
      const { page, phone, t } = context;
      await openQuestion(context, 'frailty', 0);
      await phone.setAirplaneMode(true);
      await answerQuestions(page, t, { kind: 'frailty', riskCount: 4 });
      await expect(getVisibleText(page, t('sync.pending'))).toBeVisible();
    },
  },
  ...Object.entries({ history: [2, 3, 3, 5, 4, 7], 'history-one': [3] }).map(([name, scores]) => ({
    name,
    isFilled: scores.length > 1,
    async setUp(context) {
      await launchWithResults(context, 'basicChecklist', scores);
      await openCheckHistory(context.page, context.t);
      await expect(context.page.getByRole('img').first()).toBeVisible();
    },
  })),
  {
    name: 'answers',
    isFilled: true,
    async setUp(context) {
      await launchWithResults(context, 'frailty', [1, 4]);
      await openLatestAnswers(context.page, context.t);
      await expect(getButton(context.page, context.t('checks:answers.showAdvice'))).toBeVisible();
    },
  },
]);
