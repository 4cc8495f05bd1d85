import { printAsync, printToFileAsync } from 'expo-print';

import { createJobQueue } from './jobQueue';
import { shareTemporaryFile } from './shareSheet';

// In points. Only iOS reads these; Android takes the document's own `@page` margins.
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
const IOS_CANCEL_CODE = 'ERR_PRINT_INCOMPLETE';

// Overlapping calls to expo-print fail.
const inTurn = createJobQueue();

function toPrintOptions({ html, page }) {
  return { html, width: page.width, height: page.height, margins: IOS_MARGINS };
}

async function print(job) {
  try {
    await inTurn(() => printAsync(toPrintOptions(job)));
  } catch (error) {
    if (error.code !== IOS_CANCEL_CODE) throw error;
  }
}

async function sharePdf(job) {
  const { uri } = await inTurn(() => printToFileAsync(toPrintOptions(job)));
  await shareTemporaryFile(job.name, uri);
}

export const printer = { print, sharePdf };
