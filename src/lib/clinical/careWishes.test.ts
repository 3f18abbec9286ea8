import { createCareWish } from '../../../test/factories/clinical';
import { createTestI18n } from '../../../test/support/translator';
import { createFormatter } from '../../i18n/formatter';
import { describeDeputy, listWishTopics } from './careWishes';

function describeDeputyOf(...wishes) {
  const t = createTestI18n().getFixedT('en', 'clinical');
  return describeDeputy(wishes.map(createCareWish), t, createFormatter('en', '2026-06-15'));
}

it('keeps an old wish current when only another topic was revised', () => {
  const wishes = [
    createCareWish({ choice: 'At home' }),
    createCareWish({ recordedOn: '2025-01-01', choice: 'In hospital' }),
    createCareWish({ recordedOn: '2025-01-01', topic: 'Resuscitation', choice: 'No' }),
  ];
  expect(listWishTopics(wishes).map(({ current }) => current[0].choice)).toEqual(['At home', 'No']);
});

it('names the newest deputy', () => {
  const earlierWish = { recordedOn: '2025-01-01', deputyRelation: 'Wife' };
  expect(describeDeputyOf({ deputyRelation: 'Son' }, earlierWish)).toBe('Son');
});

it('dates the deputy when a later record names nobody', () => {
  const earlierWish = { recordedOn: '2025-01-01', deputyRelation: 'Wife' };
  expect(describeDeputyOf({ deputyRelation: null }, earlierWish)).toBe(
    'Wife (recorded Jan 1, 2025)',
  );
});

it('names both deputies of one date', () => {
  expect(describeDeputyOf({ deputyRelation: 'Son' }, { deputyRelation: 'Wife' })).toBe(
    'Son / Wife',
  );
});

it('says so when no deputy is recorded', () => {
  expect(describeDeputyOf({ deputyRelation: null })).toBe('Not recorded');
});
