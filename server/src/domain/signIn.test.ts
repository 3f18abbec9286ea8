import { expect, test } from 'vitest';
import { normalizeEmail, normalizeSignInCode } from './signIn.ts';

test.each([
  [' Taro@Example.COM ', 'taro@example.com'],
  ['ｔａｒｏ＠ｅｘａｍｐｌｅ．ｊｐ', 'taro@example.jp'],
  ['a..b.@docomo.ne.jp', 'a..b.@docomo.ne.jp'],
])('the address %j is normalized to %s', (text, expected) => {
  expect(normalizeEmail(text)).toBe(expected);
});

test.each(['', 'taro', 'taro@example', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b'])(
  '%j is not an address',
  (text) => {
    expect(normalizeEmail(text)).toBeNull();
  },
);

test.each(['０１２３４５', '012 345\n'])('the code %j is normalized to 012345', (text) => {
  expect(normalizeSignInCode(text)).toBe('012345');
});

test.each(['12345', '1234567', '12345a'])('%s is not a code', (text) => {
  expect(normalizeSignInCode(text)).toBeNull();
});
