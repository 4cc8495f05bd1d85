import { captureRef } from 'react-native-view-shot';

import { shareContent } from './shareSheet';

async function share(viewRef, name) {
  // As base64, because on iOS the library's own temporary file lands outside the app's cache.
  const png = await captureRef(viewRef, { format: 'png', result: 'base64' });
  await shareContent(name, png, { encoding: 'base64' });
}

export const snapshot = { share };
