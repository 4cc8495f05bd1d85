import { Buffer } from 'node:buffer';
import JSZip from 'jszip';
import { readBackup } from '../../../src/services/backup/readBackup';
import { writeBackup } from '../../../src/services/backup/writeBackup';
import { BACKED_UP_AT } from '../../support/storedBooks';

const ignore = () => {};

export const backUp = (book, { missing = [], onProgress = ignore } = {}) =>
  writeBackup({ book, missing, createdAt: BACKED_UP_AT }, onProgress);

export const readBytes = (bytes, onProgress = ignore) =>
  readBackup({ size: bytes.length, readBytes: async () => bytes }, onProgress);

/** `files` maps paths to bytes, text, or a value to write as JSON. */
export function zipOf(files, options) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) {
    const isRaw = typeof content === 'string' || ArrayBuffer.isView(content);
    zip.file(path, Buffer.from(isRaw ? content : JSON.stringify(content)));
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', ...options });
}

/** The files of a backup with none of the fields that Rooflamp adds. */
export function plainFiles() {
  const createdAt = '2024-04-01T09:00:00.000Z';
  const shift = {
    dispatchCount: 0,
    notes: '晴れ 🚕',
    details: [],
    createdAt,
    updatedAt: createdAt,
  };
  return {
    'manifest.json': {
      schemaVersion: 1,
      createdAt,
      counts: { shifts: 2, trips: 1, dayPlans: 1, savedSearches: 1 },
    },
    'data.json': {
      shifts: [
        {
          id: 'a',
          date: '2024-02-29',
          startTime: '17:00',
          endTime: '04:00',
          revenue: 41000,
          ...shift,
        },
        { id: 'b', date: '2024-03-02', revenue: 62000, ...shift },
      ],
      trips: [
        {
          id: 't',
          shiftId: 'a',
          pickupTime: '23:40',
          pickupPlace: '品川',
          dropoffPlace: '𠮷川',
          fareSource: 'app',
          fare: 3200,
          note: '',
        },
      ],
      dayPlans: [{ date: '2024-04-02', kind: 'work' }],
      savedSearches: [{ id: 's', name: 'Fridays', criteria: { weekdays: [5] }, auto: true }],
      settings: {
        periodStartDay: 16,
        goalPerPeriod: 600000,
        commissionRate: 50,
        currency: 'JPY',
        language: 'en',
        theme: 'light',
        safetyAcknowledged: true,
      },
    },
  };
}

/** A plain backup after `edit(data, manifest)`. */
export function plainZip(edit) {
  const files = plainFiles();
  edit?.(files['data.json'], files['manifest.json']);
  return zipOf(files);
}

export const plainFilesAs = (change) =>
  Object.fromEntries(Object.entries(plainFiles()).map(([name, json]) => change(name, json)));

export const inFolder = (folder) => plainFilesAs((name, json) => [folder + name, json]);
