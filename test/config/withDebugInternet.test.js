import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import appConfig from '../../app.config';
import withDebugInternet from '../../plugins/withDebugInternet';

const DEBUG_MANIFEST = `
<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW"/>
</manifest>`;

const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'rooflamp-android-'));

afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

// Introspection skips plugins that write files, so this one is run on a folder of its own.
test('debug builds get INTERNET once, however often the project is generated', async () => {
  const manifests = ['debug', 'debugOptimized'].map((buildType) =>
    path.join(platformProjectRoot, 'app/src', buildType, 'AndroidManifest.xml'),
  );
  for (const manifest of manifests) {
    mkdirSync(path.dirname(manifest), { recursive: true });
    writeFileSync(manifest, DEBUG_MANIFEST);
  }

  const config = withDebugInternet({});
  const generate = () =>
    config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  await generate();
  await generate();

  expect(appConfig.plugins).toContain('./plugins/withDebugInternet');
  for (const manifest of manifests) {
    expect(readFileSync(manifest, 'utf8').match(/<uses-permission.*>/g)).toEqual([
      '<uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW"/>',
      '<uses-permission android:name="android.permission.INTERNET" tools:node="replace"/>',
    ]);
  }
});
