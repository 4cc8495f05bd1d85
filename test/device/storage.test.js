import AsyncStorage from '@react-native-async-storage/async-storage';

import { storage } from '../../src/services/device/storage';

test('loads what was saved, and null once it is removed', async () => {
  await storage.save('settings', '{"currency":"JPY"}');
  expect(await storage.load('settings')).toBe('{"currency":"JPY"}');

  await storage.remove('settings');
  expect(await storage.load('settings')).toBeNull();
});

test('a failed read rejects, so that it is not taken for an empty key', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await expect(storage.load('trips')).rejects.toThrow('Row too big');
});

test('a failed write rejects', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.save('trips', '[]')).rejects.toThrow('disk is full');
});
