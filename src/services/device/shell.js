import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

/** What the phone draws around the app: the splash screen, and the root view behind every screen. */
export const shell = {
  holdSplash: () => preventAutoHideAsync(),
  releaseSplash: () => hide(),
  paintRoot: (color) => setBackgroundColorAsync(color),
};
