import { fileTypeOf } from '../../src/services/device/fileTypes';
import { download } from './download';

const exportUrls = [];

async function share({ name, bytes }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: fileTypeOf(name).mimeType }));
  exportUrls.push(url);
  download(url, name);
}

async function pick() {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const [file] = input.files;
  if (!file) return null;
  return { size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

async function clearOldExports() {
  exportUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

export const files = { share, pick, clearOldExports };
