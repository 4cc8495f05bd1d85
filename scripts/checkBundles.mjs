// Checks the Android and iOS bundles that `expo export --source-maps` wrote to dist/.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIR = path.join(import.meta.dirname, '../dist');
const ANDROID_LIMIT_MB = 11;
const DEVELOPMENT_SOURCE = /^\/(bench|dev|test)\//;

const readJson = (file) => JSON.parse(readFileSync(path.join(EXPORT_DIR, file), 'utf8'));
const megabytes = (file) => statSync(path.join(EXPORT_DIR, file)).size / 1e6;

function fail(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(platform, { bundle }) {
  const { sources } = readJson(`${bundle}.map`);
  // If the maps came to spell paths another way, the search below would pass on anything.
  if (!sources.includes('/App.js')) fail(`The ${platform} source map does not name /App.js.`);

  const strays = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  console.log(`${platform}: ${sources.length} modules, ${strays.length} of them development code`);
  for (const stray of strays) fail(`The ${platform} bundle holds ${stray}.`);
}

function checkAndroidSize({ bundle, assets }) {
  const bytecode = megabytes(bundle);
  const assetFiles = [...new Set(assets.map((asset) => asset.path))];
  const total = assetFiles.reduce((sum, file) => sum + megabytes(file), bytecode);
  console.log(
    `Android export: ${total.toFixed(2)} MB ` +
      `(bytecode ${bytecode.toFixed(2)}, assets ${(total - bytecode).toFixed(2)})`,
  );
  if (total > ANDROID_LIMIT_MB) fail(`That is over the limit of ${ANDROID_LIMIT_MB} MB.`);
}

const { android, ios } = readJson('metadata.json').fileMetadata;
checkSources('Android', android);
checkSources('iOS', ios);
checkAndroidSize(android);
