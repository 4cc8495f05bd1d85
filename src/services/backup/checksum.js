// JSZip's own check unpacks every entry a second time, with no bound on its size and no pause in
// which progress could paint. So the CRC-32 is taken here, of the bytes already unpacked.
import { countTo } from '../../domain/lists';

const POLYNOMIAL = 0xedb88320;
const DIRECTORY_ENTRY = 0x02014b50;
const CRC_OFFSET = 16;

const TABLE = Int32Array.from(countTo(256), (byte) =>
  countTo(8).reduce((crc) => (crc & 1 ? POLYNOMIAL ^ (crc >>> 1) : crc >>> 1), byte),
);

export function crc32(bytes, soFar) {
  let crc = ~soFar;
  for (let at = 0; at < bytes.length; at += 1) crc = TABLE[(crc ^ bytes[at]) & 0xff] ^ (crc >>> 8);
  return ~crc;
}

/** Whether the zip's directory, which is at its end, has an entry with this checksum. */
export function listsChecksum(zipBytes, crc) {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);
  for (let at = zipBytes.length - CRC_OFFSET - 4; at >= 0; at -= 1) {
    const isEntry = view.getInt32(at, true) === DIRECTORY_ENTRY;
    if (isEntry && view.getInt32(at + CRC_OFFSET, true) === crc) return true;
  }
  return false;
}
