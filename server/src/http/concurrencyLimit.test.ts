import { beforeEach, expect, test } from 'vitest';
import { createConcurrencyLimit } from './concurrencyLimit.ts';

let withLimit;

beforeEach(() => {
  withLimit = createConcurrencyLimit({ maxPerAccount: 1, maxTotal: 2, retryDelayMs: 5_000 });
});

function startEndlessWork(accountId) {
  void withLimit(accountId, () => new Promise(() => undefined));
}

function runWork(accountId) {
  return withLimit(accountId, async () => 'result');
}

test('an account at its limit gets a 429', async () => {
  startEndlessWork('a');

  await expect(runWork('a')).rejects.toMatchObject({ status: 429 });
});

test("one account's limit does not affect another", async () => {
  startEndlessWork('a');

  expect(await runWork('b')).toBe('result');
});

test('at the total limit, an idle account gets a 429', async () => {
  startEndlessWork('a');
  startEndlessWork('b');

  await expect(runWork('c')).rejects.toMatchObject({ status: 429 });
});

test('failed work no longer counts', async () => {
  await Promise.allSettled([withLimit('a', () => Promise.reject(new Error('Failed')))]);

  expect(await runWork('a')).toBe('result');
});
