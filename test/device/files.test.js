import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../../src/services/device/files';
import { refusingOverlap } from '../support/refusingOverlap';
import { lastSharedFile } from '../support/sharedFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const backup = (...bytes) => ({ name: 'rooflamp-2027-03-16.zip', bytes: Uint8Array.from(bytes) });

function stagePickedCopy(bytes) {
  const copy = new File(Paths.cache, 'DocumentPicker', '5f1c.zip');
  copy.create({ intermediates: true });
  copy.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, size: null }] });
}

beforeEach(() => {
  shareAsync.mockReset();
  Paths.cache.list().forEach((entry) => entry.delete());
});

describe('share', () => {
  test.each([
    ['backup.zip', 'application/zip', 'public.zip-archive'],
    ['乗務 2027.03.csv', 'text/csv', 'public.comma-separated-values-text'],
    ['report.pdf', 'application/pdf', 'com.adobe.pdf'],
    ['chart.png', 'image/png', 'public.png'],
  ])('hands %s to the sheet as a local file of its type', async (name, mimeType, UTI) => {
    await files.share({ name, bytes: Uint8Array.of(0, 255, 7) });

    const uri = expect.stringMatching(/^file:\/\//);
    expect(lastSharedFile()).toEqual({ uri, name, bytes: [0, 255, 7], mimeType, UTI });
  });

  test('a second export on the same day replaces the first', async () => {
    await files.share(backup(1, 2, 3));
    await files.share(backup(4));

    expect(lastSharedFile().bytes).toEqual([4]);
  });

  test('a second share waits for the first sheet to close', async () => {
    shareAsync.mockImplementation(refusingOverlap());

    await Promise.all([files.share(backup(1)), files.share(backup(2))]);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('a failure rejects, and the next share works', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Failed to share the file'));

    await expect(files.share(backup(1))).rejects.toThrow('Failed to share the file');
    await files.share(backup(2));

    expect(lastSharedFile().bytes).toEqual([2]);
  });
});

describe('pick', () => {
  test('accepts any type, and measures the copy when the picker reports no size', async () => {
    stagePickedCopy([80, 75, 3]);

    const picked = await files.pick();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
    expect(picked.size).toBe(3);
    expect([...(await picked.readBytes())]).toEqual([80, 75, 3]);
  });

  test('a cancel gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pick()).toBeNull();
  });

  test('a failure rejects', async () => {
    getDocumentAsync.mockRejectedValue(new Error('Failed to copy to cache'));

    await expect(files.pick()).rejects.toThrow('Failed to copy to cache');
  });
});
