import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { snapshot } from '../../src/services/device/snapshot';
import { lastSharedFile } from '../support/sharedFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_SIGNATURE = [137, 80, 78, 71, 13, 10, 26, 10];
const viewRef = { current: 42 };

beforeEach(() => shareAsync.mockReset());

test('shares the capture as a PNG under the given name', async () => {
  captureRef.mockResolvedValue(Buffer.from(PNG_SIGNATURE).toString('base64'));

  await snapshot.share(viewRef, 'by-weekday.png');

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'base64' });
  expect(lastSharedFile()).toMatchObject({
    name: 'by-weekday.png',
    mimeType: 'image/png',
    bytes: PNG_SIGNATURE,
  });
});

test('a view of no size rejects and shares nothing', async () => {
  captureRef.mockRejectedValue(new Error('The content size must not be zero or negative'));

  await expect(snapshot.share(viewRef, 'by-weekday.png')).rejects.toThrow('must not be zero');
  expect(shareAsync).not.toHaveBeenCalled();
});
