import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runTool } from '../checks/runTool.js';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENV } from '../stack/metro.js';
import { runCommand } from '../stack/runCommand.js';
import { OUTPUT_DIRECTORY } from '../stack/settings.js';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|functions\/src)\/|\.test\.js$/;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const sources = readJson(`${bundlePath}.map`).sources.filter(
    (source) => !source.includes('node_modules/'),
  );
  // Without this, a change in the format of the paths would make the next check pass for anything.
  assert.ok(sources.includes('/src/App.js'), `The ${platform} source map lacks /src/App.js`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );

  const { size } = statSync(bundlePath);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} project files, none from dev/`,
  );
  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

await runCommand(async () => {
  // The Hermes compiler has no build for Linux on Arm, so the JavaScript is measured there.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  runTool(
    process.execPath,
    [
      ...[EXPO_CLI_PATH, 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'],
      ...['--max-workers', '2', '--output-dir', EXPORT_DIRECTORY],
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    { env: EXPO_OFFLINE_ENV },
  );

  const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));
  for (const platform of ['android', 'ios']) {
    checkBundle(platform, path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle));
  }
});
