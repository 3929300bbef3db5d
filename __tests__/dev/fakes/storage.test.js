import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';

test('rejects a list of 999 keys', async () => {
  const storage = createFakeStorage({ backingStore: new Map() });
  const keys = Array.from({ length: 999 }, (_, index) => `key-${index}`);

  await expect(storage.getMany(keys)).rejects.toThrow('Too many keys');
});

test('rejects a whole write that holds a 2 MB value', async () => {
  const storage = createFakeStorage({ backingStore: new Map() });

  const write = storage.setMany({ small: '1', large: 'é'.repeat(1024 * 1024) });

  await expect(write).rejects.toThrow('too large');
  expect(storage.getEntries()).toEqual({});
});
