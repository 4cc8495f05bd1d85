jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let files;
let cached;

// Each test is a launch of its own.
beforeEach(() => {
  jest.resetModules();
  const { File, Paths } = require('expo-file-system');
  ({ files } = require('../../src/services/device/files'));
  cached = (...path) => new File(Paths.cache, ...path);
});

test('removes earlier exports and picked copies, and nothing else in the cache', async () => {
  const left = [
    cached('Exports', 'old.zip'),
    cached('DocumentPicker', '5f1c.zip'),
    cached('font.ttf'),
  ];
  left.forEach((file) => file.create({ intermediates: true }));

  await files.clearOldExports();

  expect(left.map((file) => file.exists)).toEqual([false, false, true]);
});

test('leaves what this launch shared, which another app may still be reading', async () => {
  await files.share({ name: 'backup.zip', bytes: Uint8Array.of(1) });

  await files.clearOldExports();

  expect(cached('Exports', 'backup.zip').exists).toBe(true);
});

test('has nothing to do on a first launch', async () => {
  await expect(files.clearOldExports()).resolves.toBeUndefined();
});
