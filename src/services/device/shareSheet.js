import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTypeOf } from './fileTypes';
import { createJobQueue } from './jobQueue';

const exportsFolder = () => new Directory(Paths.cache, 'Exports');

let hasSharedSinceLaunch = false;

// Android refuses a second share while one is open.
const inTurn = createJobQueue();

// The sheet reports a cancel as it does a success, so both resolve.
function shareExport(name, fill) {
  return inTurn(async () => {
    hasSharedSinceLaunch = true;
    const folder = exportsFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    await fill(file);
    await shareAsync(file.uri, fileTypeOf(name));
  });
}

/** Shares bytes, or text in the `encoding` that the options name. */
export function shareContent(name, content, options = {}) {
  return shareExport(name, (file) => {
    file.create({ overwrite: true });
    file.write(content, options);
  });
}

/** Shares a file that a library wrote under a random name, renaming it first. */
export function shareTemporaryFile(name, uri) {
  return shareExport(name, (file) => new File(uri).move(file, { overwrite: true }));
}

/** What this launch shared stays until a later one: the receiving app reads it in its own time. */
export function clearEarlierShares() {
  const folder = exportsFolder();
  if (!hasSharedSinceLaunch && folder.exists) folder.delete();
}
