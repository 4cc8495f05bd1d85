import { createJobQueue } from '../../src/services/device/jobQueue';

const FRAME_ID = 'print-frame';

const inTurn = createJobQueue();

// The frame stays until the next job: some browsers go on reading it after `print` returns.
async function loadFrame(html) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; top: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  return frame;
}

async function openPrintDialog({ html, page, name }) {
  const { contentDocument, contentWindow } = await loadFrame(html);
  const paper = contentDocument.createElement('style');
  paper.textContent = `@page { size: ${page.width}pt ${page.height}pt }`;
  contentDocument.head.append(paper);
  // "Save as PDF" names the file after the title and adds the extension itself.
  if (name) contentDocument.title = name.replace(/\.pdf$/, '');
  contentWindow.print();
}

const print = (job) => inTurn(() => openPrintDialog(job));

export const printer = { print, sharePdf: print };
