import { expect, test } from 'vitest';
import { normalizeLinkCode } from './linkCodes.ts';

test.each(['ab01cd23ef45', ' AB01 CD23 EF45 ', 'ＡＢ０１ーＣＤ２３ーＥＦ４５', 'ABOl-CD23-EF45'])(
  '%j is normalized to AB01-CD23-EF45',
  (text) => {
    expect(normalizeLinkCode(text)).toBe('AB01-CD23-EF45');
  },
);

test.each(['', 'AB01-CD23-EF4', 'AB01-CD23-EF4U'])('%j is not a link code', (text) => {
  expect(normalizeLinkCode(text)).toBeNull();
});
