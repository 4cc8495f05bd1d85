import { NativeModules, Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The date picker looks these up as it is imported.
if (Platform.OS === 'android') {
  for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
    NativeModules[`RNC${dialog}`] = { open: jest.fn(), dismiss: jest.fn() };
  }
}
