const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// uuid ships only ES modules, so Babel has to see it as it does React Native's packages.
const letUuidThrough = (pattern) => pattern.replace('(?!(', '(?!(uuid|');

// A global lookup in Jest's VM context is slow, and Babel's helpers make one on every call.
const sandboxInjectedGlobals = ['Array', 'JSON', 'Math', 'Number', 'Object', 'Symbol'];

const phoneProject = (platform, preset) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/test/{device,screens}/**/*.test?(.${platform}).js`],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.js'],
  transformIgnorePatterns: preset.transformIgnorePatterns.map(letUuidThrough),
  sandboxInjectedGlobals,
});

module.exports = {
  // A screen's first render compiles much of React Native when Jest's cache is cold.
  testTimeout: 120_000,
  // The default leaves a core free, which on two cores means one worker.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{rules,services,config}/**/*.test.js'],
      transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
      sandboxInjectedGlobals,
    },
    phoneProject('ios', iosPreset),
    phoneProject('android', androidPreset),
  ],
};
