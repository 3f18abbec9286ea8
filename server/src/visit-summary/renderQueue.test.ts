import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createRenderQueue } from './renderQueue.ts';

it('starts a render only after the previous one has ended', async () => {
  const enqueueRender = createRenderQueue();
  const events = [];
  const enqueueFor = (accountId) =>
    enqueueRender(accountId, async () => {
      events.push(`start ${accountId}`);
      await setImmediate();
      events.push(`end ${accountId}`);
    });
  await Promise.all([enqueueFor('a'), enqueueFor('b')]);
  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

it('refuses a second pending render of one account', async () => {
  const enqueueRender = createRenderQueue();
  void enqueueRender('a', () => setImmediate());
  await expect(enqueueRender('a', () => setImmediate())).rejects.toMatchObject({ status: 429 });
});

it('continues after a failed render', async () => {
  const enqueueRender = createRenderQueue();
  await expect(enqueueRender('a', () => Promise.reject(new Error('failed')))).rejects.toThrow();
  expect(await enqueueRender('a', async () => 'pdf')).toBe('pdf');
});
