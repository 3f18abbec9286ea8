import { listFieldIssues } from '../../lib/forms/zodIssues';
import { createProfileFormSchema, getProfileFormValues } from './profileFormSchema';

function parseForm(overrides) {
  const values = {
    ...getProfileFormValues(undefined),
    name: 'Hana',
    hasConsent: true,
    ...overrides,
  };
  const { data, error } = createProfileFormSchema(false, '2026-06-15').safeParse(values);
  return { data, issues: error ? listFieldIssues(error) : [] };
}

describe('the profile form', () => {
  it('rejects a name of one ideographic space', () => {
    expect(parseForm({ name: '　' }).issues).toEqual([{ field: 'name', code: 'required' }]);
  });

  it('accepts 40 characters outside the basic multilingual plane', () => {
    expect(parseForm({ name: '𠮷'.repeat(40) }).issues).toEqual([]);
  });

  it('rejects a name of 41 characters', () => {
    expect(parseForm({ name: 'あ'.repeat(41) }).issues).toEqual([
      { field: 'name', code: 'tooLong', max: 40 },
    ]);
  });

  it('rejects a birth date after today', () => {
    expect(parseForm({ birthDate: '2026-06-16' }).issues).toEqual([
      { field: 'birthDate', code: 'inFuture' },
    ]);
  });

  it('requires the consent of a new family member', () => {
    expect(parseForm({ hasConsent: false }).issues).toEqual([
      { field: 'hasConsent', code: 'required' },
    ]);
  });

  it('normalizes a link code typed in full width', () => {
    expect(
      parseForm({ clinicalLinkCode: 'ａｂｃｄー１２３４　ｅｆｇｈ' }).data.clinicalLinkCode,
    ).toBe('ABCD-1234-EFGH');
  });

  it('gives null for a blank link code', () => {
    expect(parseForm({ clinicalLinkCode: ' ' }).data.clinicalLinkCode).toBeNull();
  });

  it('rejects a link code of the wrong length', () => {
    expect(parseForm({ clinicalLinkCode: 'ABCD' }).issues).toEqual([
      { field: 'clinicalLinkCode', code: 'unknownLinkCode' },
    ]);
  });
});
