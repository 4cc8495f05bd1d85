import { captureRef } from 'react-native-view-shot';

import { download } from './download';

async function share(viewRef, name) {
  // A browser captures an SVG as an image, where the page's fonts are missing and serif steps in.
  const svgFont = document.createElement('style');
  svgFont.textContent = 'svg text { font-family: sans-serif !important }';
  document.head.append(svgFont);
  try {
    download(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), name);
  } finally {
    svgFont.remove();
  }
}

export const snapshot = { share };
