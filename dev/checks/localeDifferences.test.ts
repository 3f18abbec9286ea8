import { listMissingKeys } from './localeDifferences';

test('a nested key that the target lacks is listed by its path', () => {
  const source = { form: { save: 'Save', cancel: 'Cancel' } };

  expect(listMissingKeys(source, { form: { save: '保存' } })).toEqual(['form.cancel']);
});

test('plural forms match the single form of a language without plurals', () => {
  const source = { days_one: '1 day', days_other: '{{count}} days' };

  expect(listMissingKeys(source, { days: '{{count}}日' })).toEqual([]);
});
