import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';
import { runTool } from '../checks/runTool.js';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENV } from '../stack/metro.js';
import { runCommand } from '../stack/runCommand.js';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../stack/settings.js';

const PROJECT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');
const LINK_HOST = 'links.example.test';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

/** Prebuild rewrites package.json and the native directories, so it runs on a copy. */
function generateNativeProjects() {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(PROJECT_DIRECTORY, { recursive: true });
  for (const name of ['package.json', 'app.config.js']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(PROJECT_DIRECTORY, name));
  }
  for (const name of ['assets', 'functions', 'node_modules', 'src']) {
    symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(PROJECT_DIRECTORY, name));
  }
  runTool(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_OFFLINE_ENV, CI: '1', LINK_ORIGIN: `https://${LINK_HOST}` },
  });
}

async function checkAndroidManifest() {
  const { Manifest } = configPlugins.AndroidConfig;
  const document = await Manifest.readAndroidManifestAsync(
    path.join(PROJECT_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = document.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const filters = Manifest.getMainActivityOrThrow(document)['intent-filter'];
  const links = filters.flatMap((filter) => filter.data ?? []).map(({ $ }) => $);
  assert.ok(
    links.some((link) => link['android:scheme'] === 'porchlight'),
    'No porchlight:// filter',
  );
  const verifiedFilter = filters.find((filter) => filter.$?.['android:autoVerify'] === 'true');
  assert.deepEqual(
    { ...verifiedFilter.data[0].$ },
    {
      'android:scheme': 'https',
      'android:host': LINK_HOST,
      'android:pathPrefix': '/invite/',
    },
  );
}

function checkIosProperties() {
  const readIosFile = (name) =>
    readFileSync(path.join(PROJECT_DIRECTORY, 'ios/Porchlight', name), 'utf8');
  const infoPlist = readIosFile('Info.plist');
  for (const name of ['Camera', 'Microphone', 'PhotoLibrary', 'PhotoLibraryAdd', 'LocalNetwork']) {
    assert.match(
      infoPlist,
      new RegExp(`<key>NS${name}UsageDescription</key>\\s*<string>Porchlight `),
    );
  }
  assert.match(
    infoPlist,
    /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
  );
  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>porchlight</);
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(readIosFile('Porchlight.entitlements'), new RegExp(`applinks:${LINK_HOST}`));
}

await runCommand(async () => {
  generateNativeProjects();
  await checkAndroidManifest();
  checkIosProperties();
  rmSync(PROJECT_DIRECTORY, { recursive: true });
  console.log('The generated permissions and link settings are as expected.');
});
