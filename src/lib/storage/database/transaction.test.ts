import { z } from 'zod';

import { createStorageStandIn } from '../../../../dev/standIns/storage';
import { PartitionCache } from './partitionCache';
import { Transaction } from './transaction';

const NAMES = { key: 'names', itemSchema: z.string() };
const LONG_TEXT = 'あ𠮷'.repeat(400_000);

const createTransaction = (storage, cache = new PartitionCache()) =>
  new Transaction(storage, '', cache);

async function writeNames(storage, names, cache?) {
  const transaction = createTransaction(storage, cache);
  await transaction.update(NAMES, () => names);
  await transaction.commit();
}

const readNames = (storage, cache?) => createTransaction(storage, cache).read(NAMES);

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
  expect(await createTransaction(storage).readAll(partitions)).toEqual(['a']);
});

it('rejects when the storage is unreadable, instead of returning no items', async () => {
  const storage = createStorageStandIn();
  jest.spyOn(storage, 'getMany').mockRejectedValue(new Error('Disk I/O error'));
  await expect(readNames(storage)).rejects.toThrow('Disk I/O error');
});

describe('with a shared cache', () => {
  it('reads a committed partition without a storage call', async () => {
    const [storage, cache] = [createStorageStandIn(), new PartitionCache()];
    await writeNames(storage, ['a'], cache);
    const getMany = jest.spyOn(storage, 'getMany');
    expect(await readNames(storage, cache)).toEqual(['a']);
    expect(getMany).not.toHaveBeenCalled();
  });

  it('does not keep the result of a read that a commit has overtaken', async () => {
    const [storage, cache] = [createStorageStandIn(), new PartitionCache()];
    let resolveRead;
    jest
      .spyOn(storage, 'getMany')
      .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
    const slowRead = readNames(storage, cache);
    await writeNames(storage, ['new'], cache);
    resolveRead({ names: null });
    await slowRead;
    expect(await readNames(storage, cache)).toEqual(['new']);
  });

  it('does not keep a partition that exceeds its size limit', async () => {
    const [storage, cache] = [createStorageStandIn(), new PartitionCache()];
    await writeNames(storage, ['a'.repeat(2_000_000)], cache);
    expect(cache.get('names')).toBeUndefined();
  });
});
