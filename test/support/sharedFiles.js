import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What a mocked share sheet was last handed, read back from expo-file-system's in-memory mock. */
export function lastSharedFile() {
  const [uri, type] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { uri, name: file.name, bytes: [...file.bytesSync()], ...type };
}
