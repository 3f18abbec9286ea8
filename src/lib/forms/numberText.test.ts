import { optionalNumberText, parseNumberText, requiredNumberText } from './numberText';
import { listFieldIssues } from './zodIssues';

describe('parseNumberText', () => {
  it.each([
    ['128', 128],
    ['１２８', 128],
    ['３６．５', 36.5],
    ['３６。５', 36.5],
    ['36,5', 36.5],
    ['9,000', 9000],
    [' 60 ', 60],
    ['60.', 60],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNumberText(text)).toBe(expected);
  });

  it.each(['6e1', '0x10', 'Infinity', '1.2.3', '12 8', '9000,000', '', 'abc'])(
    'rejects %j',
    (text) => {
      expect(parseNumberText(text)).toBeNull();
    },
  );
});

describe('number fields', () => {
  it('gives null for a blank optional field', () => {
    expect(optionalNumberText.parse('　')).toBeNull();
  });

  it('reports a blank required field', () => {
    expect(listFieldIssues(requiredNumberText.safeParse('').error)).toMatchObject([
      { code: 'required' },
    ]);
  });

  it('reports text that is not a number once', () => {
    expect(listFieldIssues(requiredNumberText.safeParse('6e1').error)).toMatchObject([
      { code: 'notNumber' },
    ]);
  });
});
