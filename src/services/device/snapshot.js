import { captureRef } from 'react-native-view-shot';

import { shareTemporaryFile } from './shareSheet';

async function share(viewRef, name) {
  await shareTemporaryFile({ name, uri: await captureRef(viewRef, { format: 'png' }) });
}

export const snapshot = { share };
