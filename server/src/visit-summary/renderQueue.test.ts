import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createRenderQueue } from './renderQueue.ts';

test('starts a render only after the previous one has ended', async () => {
  const enqueueRender = createRenderQueue();
  const events = [];
  const enqueueAccountRender = (accountId) =>
    enqueueRender(accountId, async () => {
      events.push(`start ${accountId}`);
      await setImmediate();
      events.push(`end ${accountId}`);
    });
  await Promise.all([enqueueAccountRender('a'), enqueueAccountRender('b')]);
  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('refuses a second pending render of one account', async () => {
  const enqueueRender = createRenderQueue();
  void enqueueRender('a', () => setImmediate());
  await expect(enqueueRender('a', () => setImmediate())).rejects.toMatchObject({ status: 429 });
});

test('continues after a failed render', async () => {
  const enqueueRender = createRenderQueue();
  await Promise.allSettled([enqueueRender('a', () => Promise.reject(new Error('Failed')))]);
  expect(await enqueueRender('a', async () => 'pdf')).toBe('pdf');
});
