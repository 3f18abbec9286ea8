import { createAnswers } from '../../../dev/demo/checks';
import { createAnswersWithScore } from '../../../test/factories/checkAnswers';
import { createCheck } from '../../../test/factories/records';
import { assessCheck } from './assessment';

function assessRisks(kind, riskItemNumbers) {
  const answers = createAnswers(kind, riskItemNumbers);
  return assessCheck(createCheck({ kind, answers }));
}

describe('the official criteria of the basic checklist', () => {
  it.each([
    [[6, 7, 10], ['mobility']],
    [[6, 10], []],
    [[11, 12], ['nutrition']],
    [[12], []],
    [[13, 15], ['oral']],
    [[14], []],
    [[16], ['goingOut']],
    [[17], []],
    [[20], ['memory']],
    [[21, 25], ['mood']],
    [[23], []],
    [[1, 2, 3, 4, 5, 6, 7, 11, 13, 17], ['overall']],
    [[1, 2, 3, 4, 5, 6, 7, 11, 13, 21], []],
  ])('flags risk items %j as %j', (riskItemNumbers, expected) => {
    expect(assessRisks('basicChecklist', riskItemNumbers).flaggedTopics).toEqual(expected);
  });
});

describe('the recommendation to consult', () => {
  it.each([
    ['lateElderly', 3, false],
    ['lateElderly', 4, true],
    ['frailty', 4, false],
    ['frailty', 5, true],
  ])('for %s with score %d is %s', (kind, score, expected) => {
    const result = createCheck({ kind, answers: createAnswersWithScore(kind, score) });
    expect(assessCheck(result).recommendsConsultation).toBe(expected);
  });

  it('is given for one official criterion in the robust band', () => {
    expect(assessRisks('basicChecklist', [18]).recommendsConsultation).toBe(true);
  });

  it('is given in the frail band without an official criterion', () => {
    expect(assessRisks('basicChecklist', [1, 2, 3, 4, 5, 6, 7, 11]).recommendsConsultation).toBe(
      true,
    );
  });

  it('is not given in the prefrail band without an official criterion', () => {
    expect(assessRisks('basicChecklist', [1, 2, 3, 4]).recommendsConsultation).toBe(false);
  });
});

describe('the focus topic', () => {
  it('is the flagged domain with the most risk answers', () => {
    expect(assessRisks('basicChecklist', [1, 2, 3, 4, 13, 14, 21, 22, 23]).focusTopic).toBe('mood');
  });

  it('is the most affected domain when none is flagged', () => {
    expect(assessRisks('basicChecklist', [1, 6, 7]).focusTopic).toBe('mobility');
  });

  it('is absent without a risk answer', () => {
    expect(assessRisks('frailty', []).focusTopic).toBeNull();
  });
});

describe('the domain scores', () => {
  it('merge items of one domain that are not adjacent', () => {
    expect(assessRisks('lateElderly', [3, 6]).domainScores).toContainEqual({
      domain: 'nutrition',
      riskCount: 2,
      itemCount: 2,
    });
  });
});
