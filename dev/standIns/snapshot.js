import { captureRef } from 'react-native-view-shot';

import { download } from './download';

async function share(viewRef, name) {
  download(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), name);
}

export const snapshot = { share };
