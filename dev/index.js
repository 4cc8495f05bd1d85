// Hermes has no `crypto`, and uuid needs it.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';

function launch(services) {
  services.shell.holdSplash();
  registerRootComponent(() => <App services={services} />);
}

// `require` keeps each side from loading libraries that only the other can run.
if (Platform.OS === 'web') {
  const { prepareBrowserServices } = require('./browserServices');
  prepareBrowserServices().then(launch);
} else {
  const { deviceServices } = require('../src/services/device');
  launch(deviceServices);
}
