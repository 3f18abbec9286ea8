import { createI18n } from './createI18n';

it.each([
  ['花', '花さんの記録'],
  ['お母さん', 'お母さんの記録'],
  ['おばあちゃん', 'おばあちゃんの記録'],
])('gives the name %s one honorific in Japanese', (name, expected) => {
  expect(createI18n('ja').t('forProfile', { name })).toBe(expected);
});
