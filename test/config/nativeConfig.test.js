import { execFileSync } from 'node:child_process';

let config;
let android;
let infoPlist;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
  );
  config = JSON.parse(output);
  android = config._internal.modResults.android;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

const application = () => android.manifest.manifest.application[0];
const androidString = (name) => android.strings.resources.string.find(({ $ }) => $.name === name)._;

function permissionNames(isWanted) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => isWanted($['tools:node']))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

describe('nothing leaves the phone', () => {
  test('a release build asks Android for no permission', () => {
    expect(permissionNames((rule) => rule !== 'remove')).toEqual([]);
  });

  test('libraries cannot bring the network, overlays or shared storage back', () => {
    expect(permissionNames((rule) => rule === 'remove')).toEqual(
      expect.arrayContaining([
        'INTERNET',
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('the records stay out of cloud backups', () => {
    expect(application().$['android:allowBackup']).toBe('false');
    // AsyncStorage keeps its folder out of iCloud unless this key says otherwise.
    expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });
});

test('the Android store holds 256 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('the app has its own name and identifier on both phones', () => {
  expect([androidString('app_name'), infoPlist.CFBundleDisplayName]).toEqual([
    'Rooflamp',
    'Rooflamp',
  ]);
  expect([config.android.package, config.ios.bundleIdentifier]).toEqual([
    'app.rooflamp',
    'app.rooflamp',
  ]);
  expect(config.locales.ja).toEqual({
    android: { app_name: 'ルーフランプ' },
    ios: { CFBundleDisplayName: 'ルーフランプ' },
  });
});

test("the version is the package's", () => {
  expect(infoPlist.CFBundleShortVersionString).toBe(require('../../package.json').version);
});

test('the app stays upright', () => {
  expect(application().activity[0].$['android:screenOrientation']).toBe('portrait');
  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
});

test("the app follows the phone's light or dark setting", () => {
  expect(androidString('expo_system_ui_user_interface_style')).toBe('automatic');
  expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test("the phone's settings offer the six languages", () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ja', 'ko', 'zh-Hant', 'es', 'de']);
  expect(application().$['android:localeConfig']).toBe('@xml/locales_config');
});
