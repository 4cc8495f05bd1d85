// The phone as the app meets it: its native libraries, and what it does of its own accord.
import { act } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { AccessibilityInfo, AppState, DeviceEventEmitter, UIManager } from 'react-native';
import { captureRef } from 'react-native-view-shot';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-JP', currencyCode: 'JPY', regionCode: 'JP' }],
  getCalendars: () => [{ firstWeekday: 1, uses24hourClock: true }],
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  maxSpeechInputLength: 4000,
}));
jest.mock('expo-splash-screen', () => ({ hide() {} }));
jest.mock('expo-system-ui', () => ({ async setBackgroundColorAsync() {} }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

// react-native-screens checks for its native view as the navigator is imported.
const configOfCoreView = UIManager.getViewManagerConfig.getMockImplementation();
UIManager.getViewManagerConfig.mockImplementation((name) =>
  name === 'RNSScreen' ? {} : configOfCoreView(name),
);

export const native = {
  announce: AccessibilityInfo.announceForAccessibility,
  captureRef,
  getAvailableVoicesAsync,
  getDocumentAsync,
  printAsync,
  printToFileAsync,
  shareAsync,
  speak,
  stopSpeaking: stop,
};

beforeEach(() => {
  Object.values(native).forEach((mock) => mock.mockReset());
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'en-US', identifier: 'en-us-local' }]);
  AppState.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`appState.${type}`, listener),
  );
});

/** Lets time pass. By default, enough for a transition and for the work that follows a launch. */
export const pass = (milliseconds = 600) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function emit(...event) {
  await act(async () => DeviceEventEmitter.emit(...event));
  await pass();
}

export const pressAndroidBack = () => emit('hardwareBackPress');

export async function raiseKeyboard(endCoordinates) {
  await emit('keyboardWillShow', { endCoordinates });
  await emit('keyboardDidShow', { endCoordinates });
}

/** No timer runs while the app is away. */
export async function leaveAndReturn(at = new Date()) {
  await emit('appState.change', 'background');
  jest.setSystemTime(at);
  await emit('appState.change', 'active');
}
