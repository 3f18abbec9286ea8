import { fireEvent, screen } from '@testing-library/react-native';

import { CHECK_DEFINITIONS } from '../../../server/src/domain/checks';
import { CHECK_KINDS } from '../../../server/src/domain/records';
import { createAnswersWithScore } from '../../../test/factories/checkAnswers';
import { createCheck } from '../../../test/factories/records';
import { renderApp } from '../../../test/support/renderApp';
import { resources } from '../../i18n/resources';

async function openChecks(checks = []) {
  const app = await renderApp({ records: { checks } });
  await app.user.press(screen.getByRole('tab', { name: app.t('tabs.Checks') }));
  return app;
}

async function startFrailtyCheck() {
  const app = await openChecks();
  await app.user.press(await screen.findByRole('button', { name: 'Start: Frailty check' }));
  return app;
}

describe('the questions', () => {
  it.each(['ja', 'en'].flatMap((language) => CHECK_KINDS.map((kind) => [language, kind])))(
    'have one %s text per item of %s',
    (language, kind) => {
      expect(resources[language].checks.questions[kind]).toHaveLength(
        CHECK_DEFINITIONS[kind].items.length,
      );
    },
  );
});

describe('the flow', () => {
  it('keeps Next disabled until an answer is selected', async () => {
    await startFrailtyCheck();
    expect(await screen.findByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('shows the earlier answer after Back', async () => {
    const { user } = await startFrailtyCheck();
    await user.press(await screen.findByRole('radio', { name: 'No' }));
    await user.press(screen.getByRole('button', { name: 'Next' }));
    await user.press(screen.getByRole('button', { name: 'Back' }));
    expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
  });

  it('moves the screen reader to the new question', async () => {
    const { user, services } = await startFrailtyCheck();
    await user.press(await screen.findByRole('radio', { name: 'No' }));
    await user.press(screen.getByRole('button', { name: 'Next' }));
    fireEvent(screen.getByLabelText(/^Question 2 of 11\. Do you/), 'layout');
    expect(services.screenReader.getFocusMoveCount()).toBe(1);
  });
});

describe('a past result', () => {
  it('leads from the history through its answers to the advice', async () => {
    const answers = createAnswersWithScore('frailty', 8);
    const { user, t } = await openChecks([createCheck({ kind: 'frailty', answers })]);
    await user.press(await screen.findByText(t('checks:list.history')));
    await user.press(await screen.findByText('8 of 11 to watch'));
    await user.press(await screen.findByRole('button', { name: t('checks:answers.showAdvice') }));
    expect(await screen.findByText(t('checks:advice.consult'))).toBeOnTheScreen();
  });
});
