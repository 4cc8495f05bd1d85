// Hermes has no `crypto`, and uuid needs it.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { deviceServices } from './src/services/device';

deviceServices.shell.holdSplash();
registerRootComponent(() => <App services={deviceServices} />);
