import { createStorageStandIn, MAX_READABLE_BYTES } from './storage';

test('a value over the read limit in UTF-8 is written but cannot be read', async () => {
  const storage = createStorageStandIn();
  await storage.setMany({ large: 'あ'.repeat(MAX_READABLE_BYTES / 2) });

  await expect(storage.getMany(['large'])).rejects.toThrow('CursorWindow');
});

test('a write to a full disk rejects and stores nothing', async () => {
  const storage = createStorageStandIn();
  storage.setDiskFull(true);

  await expect(storage.setMany({ key: 'value' })).rejects.toThrow('disk is full');
  expect(await storage.getAllKeys()).toEqual([]);
});
