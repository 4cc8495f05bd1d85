const path = require('node:path');

const { AndroidConfig, XML, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

async function grantInternet(manifestPath) {
  const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const permissions = xml.manifest['uses-permission'] ?? [];
  xml.manifest['uses-permission'] = [
    ...permissions.filter(({ $ }) => $['android:name'] !== INTERNET),
    // A build type's manifest outranks the main one, so this replaces the entry that blocks it.
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await XML.writeXMLAsync({ path: manifestPath, xml });
}

/** The app blocks INTERNET. Debug builds get it back, since they load their code from Metro. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await grantInternet(path.join(sources, buildType, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);
};
