import type { Page } from '@playwright/test';

import { createTimestamp } from '../../../dev/demo/history';
import { CHECK_DEFINITIONS } from '../../../server/src/domain/checks';
import { addDays } from '../../../server/src/domain/dates';
import type { CheckKind } from '../../../server/src/domain/records';
import { createAnswersWithScore } from '../../factories/checkAnswers';
import { createCheck } from '../../factories/records';
import type { Translate } from '../../support/translator';
import type { Account } from '../accounts';
import { TODAY } from '../environment';
import { getButton } from './controls';

export async function openChecks(page: Page, t: Translate): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.Checks'), exact: true }).click();
}

export async function pressCheckButton(
  page: Page,
  t: Translate,
  labelKey: string,
  kind: CheckKind,
): Promise<void> {
  await getButton(page, `${t(labelKey)}: ${t(`checks:kinds.${kind}.name`)}`).click();
}

export async function startCheck(page: Page, t: Translate, kind: CheckKind): Promise<void> {
  await openChecks(page, t);
  await pressCheckButton(page, t, 'checks:list.start', kind);
}

/** Answers the first `answerCount` questions, of which the first `riskCount` get risk answers. */
export async function answerQuestions(
  page: Page,
  t: Translate,
  {
    kind,
    riskCount,
    answerCount = Infinity,
  }: { kind: CheckKind; riskCount: number; answerCount?: number },
): Promise<void> {
  const answers = createAnswersWithScore(kind, riskCount).slice(0, answerCount);
  for (const [index, answer] of answers.entries()) {
    await page.getByRole('radio').nth(answer).click();
    const isLast = index === CHECK_DEFINITIONS[kind].items.length - 1;
    await getButton(page, t(isLast ? 'checks:flow.finish' : 'actions.next')).click();
  }
}

/** Stores one result per score, 60 days apart, the last one `daysAgo` before today. */
export async function putChecks(
  account: Account,
  kind: CheckKind,
  scores: number[],
  daysAgo = 40,
): Promise<void> {
  const results = scores.map((score, index) =>
    createCheck({
      profileId: account.profileId,
      kind,
      answers: createAnswersWithScore(kind, score),
      takenAt: createTimestamp(
        addDays(TODAY, -daysAgo - 60 * (scores.length - 1 - index)),
        '10:00',
      ),
    }),
  );
  await account.api.putRecords('checks', results);
}

export async function openCheckHistory(page: Page, t: Translate): Promise<void> {
  await openChecks(page, t);
  await page
    .getByRole('button', { name: t('checks:list.history') })
    .first()
    .click();
}

export async function openLatestAnswers(page: Page, t: Translate): Promise<void> {
  await openCheckHistory(page, t);
  await page
    .getByRole('button', { name: /to watch|気になる項目/ })
    .first()
    .click();
}
