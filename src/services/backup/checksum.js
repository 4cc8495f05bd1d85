// JSZip's own check unpacks every entry a second time, with no bound on its size and no pause in
// which progress could paint. So the bytes already unpacked are checked instead.
const DIRECTORY_ENTRY = 0x02014b50;
const CRC_OFFSET = 16;

/** Whether the zip's directory, which is at its end, has an entry with this checksum. */
export function listsChecksum(zipBytes, crc) {
  const view = new DataView(zipBytes.buffer, zipBytes.byteOffset, zipBytes.length);
  for (let at = zipBytes.length - CRC_OFFSET - 4; at >= 0; at -= 1) {
    const isEntry = view.getInt32(at, true) === DIRECTORY_ENTRY;
    if (isEntry && view.getInt32(at + CRC_OFFSET, true) === crc) return true;
  }
  return false;
}
