import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from '../../src/services/device/printer';
import { refusingOverlap } from '../support/refusingOverlap';
import { lastSharedFile } from '../support/sharedFiles';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const job = { html: '<p>営収</p>', page: { width: 595, height: 842 }, name: '4月度.pdf' };
const onA4 = expect.objectContaining({ html: job.html, width: 595, height: 842 });
const nativeError = (code) => Object.assign(new Error(code), { code });

function renderPdf(byte) {
  const file = new File(Paths.cache, `9b1deb4d-${byte}.pdf`);
  file.write(Uint8Array.of(byte));
  return { uri: file.uri };
}

beforeEach(() => [printAsync, printToFileAsync, shareAsync].forEach((mock) => mock.mockReset()));

describe('print', () => {
  test('asks for the page size, since the default is Letter', async () => {
    await printer.print(job);

    expect(printAsync).toHaveBeenCalledWith(onA4);
  });

  test('a cancel, which iOS reports as an error, resolves', async () => {
    printAsync.mockRejectedValue(nativeError('ERR_PRINT_INCOMPLETE'));

    await expect(printer.print(job)).resolves.toBeUndefined();
  });

  test('a failure rejects, and the next job runs', async () => {
    printAsync.mockRejectedValueOnce(nativeError('ERR_PRINTING_JOB_FAILED'));

    await expect(printer.print(job)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
    await printer.print(job);

    expect(printAsync).toHaveBeenCalledTimes(2);
  });
});

describe('sharePdf', () => {
  test('shares the file under its readable name and leaves it for the receiving app', async () => {
    printToFileAsync.mockResolvedValue(renderPdf(1));

    await printer.sharePdf(job);

    expect(printToFileAsync).toHaveBeenCalledWith(onA4);
    expect(lastSharedFile()).toMatchObject({
      name: '4月度.pdf',
      mimeType: 'application/pdf',
      bytes: [1],
    });
  });

  test('a second export on the same day replaces the first', async () => {
    printToFileAsync.mockResolvedValueOnce(renderPdf(1)).mockResolvedValueOnce(renderPdf(2));

    await printer.sharePdf(job);
    await printer.sharePdf(job);

    expect(lastSharedFile().bytes).toEqual([2]);
  });

  test('a failure to render rejects and shares nothing', async () => {
    printToFileAsync.mockRejectedValue(nativeError('ERR_PDF_NOT_RENDERED'));

    await expect(printer.sharePdf(job)).rejects.toThrow('ERR_PDF_NOT_RENDERED');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

test('jobs started together run one at a time', async () => {
  const render = refusingOverlap(() => renderPdf(3));
  printAsync.mockImplementation(render);
  printToFileAsync.mockImplementation(render);

  await Promise.all([printer.print(job), printer.sharePdf(job), printer.print(job)]);

  expect(printAsync).toHaveBeenCalledTimes(2);
  expect(lastSharedFile().bytes).toEqual([3]);
});
