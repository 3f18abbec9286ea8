import { expect, test } from '../harness';
import {
  answerQuestions,
  openCheckHistory,
  openChecks,
  openLatestAnswers,
  pressCheckButton,
  putChecks,
  startCheck,
} from '../harness/steps/checks';
import { confirmDialog, getButton, getField, getVisibleText } from '../harness/steps/controls';
import { putFamilyProfile, selectProfile } from '../harness/steps/profiles';

test.use({ language: 'en' });

const listResults = ({ api, profileId }) => api.listRecords('checks', { profileId });

async function leaveDraft(page, t) {
  await startCheck(page, t, 'frailty');
  await answerQuestions(page, t, { kind: 'frailty', riskCount: 1, answerCount: 3 });
  await getButton(page, t('actions.close')).click();
  await expect(page.getByText('3 of 11 answered')).toBeVisible();
}

test('nine risk answers give score 9, frail, a history entry and 20 points', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await startCheck(page, t, 'basicChecklist');
  await answerQuestions(page, t, { kind: 'basicChecklist', riskCount: 9 });

  await expect(getVisibleText(page, '9 / 25')).toBeVisible();
  await expect(getVisibleText(page, 'Frail')).toBeVisible();
  await expect(getVisibleText(page, '+20 pt')).toBeVisible();
  await getButton(page, t('actions.done')).click();
  await openCheckHistory(page, t);
  await expect(page.getByRole('button', { name: /9 of 25 to watch.*Frail/ })).toBeVisible();
  await expect
    .poll(() => account.api.listRecords('points', { profileId: account.profileId }))
    .toMatchObject([{ reason: 'checkDone', points: 20 }]);
});

test('a check finished offline reaches the server on reconnect', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await startCheck(page, t, 'lateElderly');
  await phone.setAirplaneMode(true);
  await answerQuestions(page, t, { kind: 'lateElderly', riskCount: 3 });
  await expect(getVisibleText(page, t('sync.pending'))).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listResults(account)).toMatchObject([{ score: 3, band: 'prefrail' }]);
});

test('a draft resumes at its next question after a restart', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await leaveDraft(page, t);
  await phone.restartApp();
  await openChecks(page, t);
  await pressCheckButton(page, t, 'checks:draft.resume', 'frailty');

  await expect(getVisibleText(page, '4 / 11')).toBeVisible();
});

test('a draft sends no write to the server', async ({ page, phone, account, t }) => {
  const writeUrls = [];
  page.on('request', (request) => request.method() === 'PUT' && writeUrls.push(request.url()));
  await phone.launchApp(account);
  await leaveDraft(page, t);

  expect(writeUrls).toEqual([]);
});

test('a draft belongs to one profile', async ({ page, phone, account, t }) => {
  await putFamilyProfile(account);
  await phone.launchApp(account);
  await leaveDraft(page, t);
  await selectProfile(page, 'Hana');

  await expect(page.getByRole('button', { name: /^Start: / })).toHaveCount(3);
});

test('a draft can be discarded', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await leaveDraft(page, t);
  await pressCheckButton(page, t, 'checks:draft.discard', 'frailty');
  await confirmDialog(page, t('checks:draft.discard'));

  await expect(page.getByRole('button', { name: /^Start: / })).toHaveCount(3);
});

test('the BMI calculator selects the answer', async ({ page, phone, account, t }) => {
  await phone.launchApp(account);
  await startCheck(page, t, 'basicChecklist');
  await answerQuestions(page, t, { kind: 'basicChecklist', riskCount: 0, answerCount: 11 });
  await getButton(page, t('checks:bmi.open')).click();
  await getField(page, t('checks:bmi.height')).fill('160');
  await getField(page, t('checks:bmi.weight')).fill('45');

  await expect(page.getByRole('radio', { name: 'Yes' })).toBeChecked();
});

test('a check taken 29 days ago earns points from tomorrow', async ({
  page,
  phone,
  account,
  t,
}) => {
  await putChecks(account, 'frailty', [2], 29);
  await phone.launchApp(account);
  await openChecks(page, t);

  await expect(page.getByText(/^\+20 pt from /)).toHaveCount(1);
});

test('the history says that risk is rising', async ({ page, phone, account, t }) => {
  await putChecks(account, 'frailty', [2, 3, 6]);
  await phone.launchApp(account);
  await openCheckHistory(page, t);

  await expect(page.getByText('Risk is rising')).toBeVisible();
});

test('past answers mark what changed', async ({ page, phone, account, t }) => {
  await putChecks(account, 'frailty', [2, 5]);
  await phone.launchApp(account);
  await openLatestAnswers(page, t);

  await expect(page.getByText(/^Last time: /)).toHaveCount(3);
});

test('a mistaken result can be deleted', async ({ page, phone, account, t }) => {
  await putChecks(account, 'frailty', [2, 9]);
  await phone.launchApp(account);
  await openLatestAnswers(page, t);
  await getButton(page, t('checks:answers.delete')).click();

  await expect.poll(() => listResults(account)).toMatchObject([{ score: 2 }]);
});

test('a double tap on the last button does not close the result', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.launchApp(account);
  await startCheck(page, t, 'frailty');
  await answerQuestions(page, t, { kind: 'frailty', riskCount: 1, answerCount: 10 });
  await page.getByRole('radio').first().click();

  // Taps from inside the page, so that the test does not race against the guard's timer.
  await getButton(page, t('checks:flow.finish')).evaluate(async (button: HTMLElement) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    while (button.isConnected) await new Promise(requestAnimationFrame);
    (document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement).click();
  });

  await expect(getButton(page, t('checks:result.showAnswers'))).toBeVisible();
});
