import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import '../../index';
import { deviceServices } from '../../src/services/device';

jest.mock('../../App', () => ({ App: 'App' }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test("the shipped entry hands the phone's services to the app", () => {
  const [Root] = registerRootComponent.mock.lastCall;

  expect(Root().props.services).toBe(deviceServices);
});

test('the splash screen stays until the app releases it', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  deviceServices.shell.releaseSplash();

  expect(hide).toHaveBeenCalled();
});

test('the app can paint the root view', () => {
  deviceServices.shell.paintRoot('#121212');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#121212');
});
