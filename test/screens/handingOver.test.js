// Print, share, pick and speech, cancelled and failed, as the driver sees them.
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { heading, launch, shown, tap } from './support/driver';
import { leaveAndReturn, native, pass } from './support/phone';
import { aBook, aShift } from '../support/records';
import { lastSharedFile } from '../support/sharedFiles';

const NO_VOICE = 'Read-aloud not supported on this device';

function expectFailure(title) {
  expect(heading(title)).toBeOnTheScreen();
  expect(native.announce).toHaveBeenCalledWith(title);
}

const expectNoFailure = () => expect(shown(/could not/i)).not.toBeOnTheScreen();

beforeEach(async () => {
  native.captureRef.mockResolvedValue('iVBORw0KGgo=');
  native.printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, '9b1deb4d.pdf');
    file.write('%PDF');
    return { uri: file.uri };
  });
  await launch(aBook({ shifts: [aShift('2027-03-19', 40_000)] }));
});

test('a cancelled print says nothing, and a failed one says so', async () => {
  if (Platform.OS === 'ios') native.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await tap('Reports', 'Export PDF', 'Print');
  expect(native.printAsync.mock.lastCall[0].html).toContain('¥40,000');
  expectNoFailure();

  native.printAsync.mockRejectedValue(new Error('No print service'));
  await tap('Print');
  expectFailure('Could not print');
});

test.each([
  ['PDF', ['Export PDF', 'Share'], 'application/pdf'],
  ['CSV', ['Export PDF', 'Shifts CSV'], 'text/csv'],
  ['image', ['Share image'], 'image/png'],
])('a closed %s share says nothing, and a failed one says so', async (kind, taps, mimeType) => {
  await tap('Reports', ...taps);
  expect(lastSharedFile()).toMatchObject({ mimeType });
  expectNoFailure();

  native.shareAsync.mockRejectedValue(new Error('Failed to share the file'));
  await tap(taps.at(-1));
  expectFailure(`The ${kind} could not be shared`);
});

test('neither a cancelled nor a failed backup counts as one', async () => {
  await tap('Settings', 'Backup', 'Not yet');
  expect(shown('No backup yet')).toBeOnTheScreen();

  native.shareAsync.mockRejectedValue(new Error('Failed to share the file'));
  await tap('Backup');
  expectFailure('The backup could not be made');
  await tap('OK');
  expect(shown('No backup yet')).toBeOnTheScreen();
});

test('a cancelled pick says nothing, and a failed one says so', async () => {
  native.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await tap('Settings', 'Restore');
  expect(native.getDocumentAsync).toHaveBeenCalled();
  expect(shown('OK')).not.toBeOnTheScreen();

  native.getDocumentAsync.mockRejectedValue(new Error('Failed to copy to cache'));
  await tap('Restore');
  expectFailure('The backup could not be restored');
});

describe('Read aloud', () => {
  const spoken = () => native.speak.mock.calls.map(([text]) => text);

  test('speaks the count and each result', async () => {
    native.speak.mockImplementation((_text, { onDone }) => onDone());
    await tap('Search', 'Read aloud');

    expect(spoken()).toEqual([
      'Found 1 shift and 0 trips.',
      'The shift on Friday, March 19, 2027 took ¥40,000.',
    ]);
    expect(shown('Read aloud')).toBeOnTheScreen();
  });

  test.each(['Stop', 'Home'])('ends quietly on a tap on %s', async (name) => {
    await tap('Search', 'Read aloud', name);
    expect(native.stopSpeaking).toHaveBeenCalled();
    expect(spoken()).toHaveLength(1);
    expectNoFailure();
  });

  test('says when the engine fails', async () => {
    native.speak.mockImplementation((_text, { onError }) => onError(new Error('Engine died')));
    await tap('Search', 'Read aloud');
    expectFailure('Could not read aloud');
    await tap('OK');
    expect(shown('Read aloud')).toBeOnTheScreen();
  });

  test('gives way to a message while no voice answers, and returns with one', async () => {
    native.getAvailableVoicesAsync.mockReturnValueOnce(new Promise(() => {}));
    await tap('Search');
    await pass(3000);
    expect(shown(NO_VOICE)).toBeOnTheScreen();
    expect(shown('Read aloud')).not.toBeOnTheScreen();

    await leaveAndReturn();
    expect(shown(NO_VOICE)).not.toBeOnTheScreen();
    expect(shown('Read aloud')).toBeOnTheScreen();
  });
});
