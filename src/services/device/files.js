import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { clearEarlierShares, shareContent } from './shareSheet';

// Where in the cache expo-document-picker puts its copies, on both phones.
const PICKED_COPIES_FOLDER = 'DocumentPicker';

function share({ name, bytes }) {
  return shareContent(name, bytes);
}

async function pick() {
  // Zips arrive under several MIME types, so any file may be picked and its content decides.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;

  // The picker may report no size; the copy always has one.
  const copy = new File(assets[0].uri);
  return { size: copy.size, readBytes: () => copy.bytes() };
}

async function clearOldExports() {
  clearEarlierShares();
  const pickedCopies = new Directory(Paths.cache, PICKED_COPIES_FOLDER);
  if (pickedCopies.exists) pickedCopies.delete();
}

export const files = { share, pick, clearOldExports };
