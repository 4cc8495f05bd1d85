import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { speech } from '../../src/services/device/speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  maxSpeechInputLength: 4000,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'es-MX', regionCode: 'MX' }],
  getCalendars: () => [{}],
}));

const voice = (language, identifier = `${language}-local`) => ({ language, identifier });
const japanese = voice('ja-JP');
const endEachUtteranceWith = (callback, ...values) =>
  Speech.speak.mockImplementation((_text, options) => options[callback](...values));

beforeEach(() => Speech.speak.mockReset());
afterEach(() => jest.useRealTimers());

describe('findVoice', () => {
  test.each([
    ['ja', ['en-US', 'ja-JP'], 'ja-JP'],
    ['de', ['de'], 'de'],
    ['es', ['es-ES', 'es-MX'], 'es-MX'],
    ['zh-TW', ['zh-HK', 'zh-CN', 'zh-TW'], 'zh-TW'],
    ['zh-TW', ['zh_CN', 'cmn-Hant-TW'], 'cmn-Hant-TW'],
    ['zh-TW', ['zh-HK', 'zh-CN'], 'zh-CN'],
  ])('%s among %j is spoken by %s', async (languageTag, installed, expected) => {
    Speech.getAvailableVoicesAsync.mockResolvedValue(installed.map((tag) => voice(tag)));

    expect(await speech.findVoice(languageTag)).toEqual(voice(expected));
  });

  test.each([
    ['there are no voices', 'en', []],
    ['only Konkani begins like Korean', 'ko', [voice('kok-IN')]],
    ['the Chinese voices are Cantonese', 'zh-TW', [voice('zh-HK'), voice('yue-HK')]],
    ['the voice runs on a server', 'ja', [voice('ja-JP', 'ja-jp-x-jab-network')]],
  ])('gives null when %s', async (_reason, languageTag, installed) => {
    Speech.getAvailableVoicesAsync.mockResolvedValue(installed);

    expect(await speech.findVoice(languageTag)).toBeNull();
  });

  test('gives null when the query rejects, and asks afresh the next time', async () => {
    Speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('No engine'));
    Speech.getAvailableVoicesAsync.mockResolvedValue([japanese]);

    expect(await speech.findVoice('ja')).toBeNull();
    expect(await speech.findVoice('ja')).toEqual(japanese);
  });

  test('gives null when the query hangs', async () => {
    jest.useFakeTimers();
    Speech.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));

    const found = speech.findVoice('ja');
    jest.advanceTimersByTime(3000);

    expect(await found).toBeNull();
  });
});

describe('say', () => {
  test('names the language as each phone wants it, and gives true at the end', async () => {
    endEachUtteranceWith('onDone');

    expect(await speech.say('3件', japanese)).toBe(true);
    const options = Platform.select({
      android: { language: 'ja', voice: 'ja-JP-local' },
      ios: { language: 'ja-JP' },
    });
    expect(Speech.speak.mock.calls).toEqual([['3件', expect.objectContaining(options)]]);
  });

  test("speaks all of a text that is over the engine's limit", async () => {
    endEachUtteranceWith('onDone');

    expect(await speech.say('あ'.repeat(4000) + 'い', japanese)).toBe(true);
    expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['あ'.repeat(4000), 'い']);
  });

  test('gives false when the phone interrupts it', async () => {
    endEachUtteranceWith('onStopped');

    expect(await speech.say('3件', japanese)).toBe(false);
  });

  test('gives false on stop and says no more, even if the engine reports nothing', async () => {
    const spoken = speech.say('あ'.repeat(5000), japanese);
    speech.stop();

    expect(await spoken).toBe(false);
    expect(Speech.stop).toHaveBeenCalled();
    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  test('rejects when the engine fails', async () => {
    endEachUtteranceWith('onError', new Error('Synthesis failed'));

    await expect(speech.say('3件', japanese)).rejects.toThrow('Synthesis failed');
  });
});
