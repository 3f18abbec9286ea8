import { z } from 'zod';

import { createStorageStandIn } from '../../../dev/standIns/storage';
import { Transaction } from './transaction';

const NAMES = { key: 'names', itemSchema: z.string() };
const LONG_TEXT = 'あ𠮷'.repeat(400_000);

async function writeNames(storage, names) {
  const transaction = new Transaction(storage, '');
  await transaction.update(NAMES, () => names);
  await transaction.commit();
}

const readNames = (storage) => new Transaction(storage, '').read(NAMES);

async function listValues(storage) {
  return Object.values(await storage.getMany(await storage.getAllKeys()));
}

it('reads back a partition that is larger than a storage value can be', async () => {
  const storage = createStorageStandIn();
  await writeNames(storage, [LONG_TEXT]);
  expect((await readNames(storage))[0] === LONG_TEXT).toBe(true);
});

it('stores no value over 500 KB', async () => {
  const storage = createStorageStandIn();
  await writeNames(storage, ['あ'.repeat(1_000_000)]);
  const sizes = (await listValues(storage)).map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThanOrEqual(500_000);
});

it('splits no surrogate pair between two values', async () => {
  const storage = createStorageStandIn();
  await writeNames(storage, [LONG_TEXT]);
  const values = await listValues(storage);
  expect(values.every((value) => Buffer.from(value).toString() === value)).toBe(true);
});

it('removes the chunks of a partition that has become small', async () => {
  const storage = createStorageStandIn();
  await writeNames(storage, [LONG_TEXT]);
  await writeNames(storage, ['short']);
  expect(await storage.getAllKeys()).toEqual(['names']);
});

it('skips an invalid item and keeps the others', async () => {
  const storage = createStorageStandIn();
  await storage.setMany({ names: '{"version":1,"items":["a",7,"b"]}' });
  expect(await readNames(storage)).toEqual(['a', 'b']);
});

it('reads the other partitions when one is not JSON', async () => {
  const storage = createStorageStandIn();
  await writeNames(storage, ['a']);
  await storage.setMany({ truncated: '{"version":1,"ite' });
  const partitions = [{ ...NAMES, key: 'truncated' }, NAMES];
  expect(await new Transaction(storage, '').readAll(partitions)).toEqual(['a']);
});

it('rejects when the storage is unreadable, instead of returning no items', async () => {
  const storage = createStorageStandIn();
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('Disk I/O error'));
  await expect(readNames(storage)).rejects.toThrow('Disk I/O error');
});
