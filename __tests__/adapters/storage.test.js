import { nativeModules } from './support/nativeModules';
import { storage } from '../../src/adapters/storage';

const { getValues, setValues } = nativeModules.RNAsyncStorage;

test('writes several values in one native call', async () => {
  await storage.setMany({ queue: '[]', settings: '{}' });

  expect(setValues).toHaveBeenCalledWith('pagebell', [
    { key: 'queue', value: '[]' },
    { key: 'settings', value: '{}' },
  ]);
});

test('returns values by key', async () => {
  getValues.mockResolvedValue([
    { key: 'queue', value: '[]' },
    { key: 'settings', value: null },
  ]);

  expect(await storage.getMany(['queue', 'settings'])).toEqual({
    queue: '[]',
    settings: null,
  });
});
