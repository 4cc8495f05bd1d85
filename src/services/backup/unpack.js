import { buf as crc32 } from 'crc-32';
import JSZip from 'jszip';
import { MAX_UNPACKED_BYTES } from '../../constants/limits';
import { Refusal } from '../../domain/Refusal';
import { listsChecksum } from './checksum';
import { DATA_FILE, MANIFEST_FILE } from './format';
import { drain, joinBytes } from './zipStreams';

const refuseAs = (reason) => (error) => {
  throw error instanceof Refusal ? error : new Refusal(reason);
};

const baseName = (path) => path.split(/[\\/]/).at(-1).toLowerCase();

/** Every file as { name, chunks }. Declared sizes can lie, so `count` sees the real bytes. */
async function unpackAll(bytes, rest, count) {
  const zip = await JSZip.loadAsync(bytes).catch(refuseAs('notZip'));
  const files = [];
  for (const entry of zip.filter((_path, { dir }) => !dir)) {
    const name = baseName(entry.name);
    const restInFile = (fraction) => rest(name === DATA_FILE ? fraction : 0);
    let crc = 0;
    const chunks = await drain(entry.internalStream('uint8array'), restInFile, (chunk) => {
      count(chunk);
      crc = crc32(chunk, crc);
    }).catch(refuseAs('damagedZip'));
    if (!listsChecksum(bytes, crc)) throw new Refusal('damagedZip');
    files.push({ name, chunks });
  }

  // macOS adds a "._" twin of each file that it zips.
  return files.filter(({ name }) => !name.startsWith('._'));
}

function onlyFile(files, name) {
  const found = files.filter((file) => file.name === name);
  if (found.length > 1) throw new Refusal('severalBackups');
  if (!found.length) throw new Refusal('fileMissing', { file: name });
  return found[0];
}

/** The manifest and the data, also from a backup that was put in a folder or zipped again. */
export async function unpack(bytes, rest) {
  let unpacked = 0;
  const count = (chunk) => {
    unpacked += chunk.length;
    if (unpacked > MAX_UNPACKED_BYTES) throw new Refusal('unpacksTooLarge');
  };

  let files = await unpackAll(bytes, rest, count);
  const inner = files.filter(({ name }) => name.endsWith('.zip'));
  if (inner.length && !files.some(({ name }) => name === DATA_FILE)) {
    if (inner.length > 1) throw new Refusal('severalBackups');
    files = await unpackAll(joinBytes(inner[0].chunks), rest, count);
  }
  return { manifest: onlyFile(files, MANIFEST_FILE), data: onlyFile(files, DATA_FILE) };
}
