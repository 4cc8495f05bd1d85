import { NativeModules, Platform, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The preset reports version 1000, which sends React Navigation down a path that no phone takes.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

// The date picker looks these up as it is imported.
if (Platform.OS === 'android') {
  for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
    NativeModules[`RNC${dialog}`] = { open: jest.fn(), dismiss: jest.fn() };
  }
}
