import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { functionDefinitions } from '../../functions/src/registry.js';
import { runTool } from '../checks/runTool.js';
import { PROJECT_ID } from '../stack/addresses.js';
import { runCommand } from '../stack/runCommand.js';
import { ROOT_DIRECTORY } from '../stack/settings.js';

const isUploaded = (filePath) => !/node_modules|\.test\.js$|\.env/.test(filePath);

/** Lists the functions with the SDK's own loader, which the deploy tool also uses. */
function discoverFunctionNames(directory) {
  const manifestPath = path.join(directory, 'manifest.json');
  runTool(path.join(directory, 'node_modules/.bin/firebase-functions'), [], {
    cwd: directory,
    env: { FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath, GCLOUD_PROJECT: PROJECT_ID },
  });
  return Object.keys(JSON.parse(readFileSync(manifestPath, 'utf8')).endpoints);
}

/** Handlers load heavy modules on first use, so loading the entry would miss their dependencies. */
async function importEveryModule(directory) {
  const fileNames = readdirSync(directory, { recursive: true }).filter((name) =>
    name.endsWith('.js'),
  );
  for (const fileName of fileNames) await import(pathToFileURL(path.join(directory, fileName)));
}

await runCommand(async () => {
  // Outside the repository, so that nothing resolves from the root's node_modules.
  const directory = mkdtempSync(path.join(tmpdir(), 'porchlight-functions-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));

  runTool('npm', ['run', '--silent', 'functions:lockfile']);
  cpSync(path.join(ROOT_DIRECTORY, 'functions'), directory, {
    recursive: true,
    filter: isUploaded,
  });
  runTool('npm', ['ci', '--omit=dev', '--no-audit', '--no-fund'], { cwd: directory });

  const functionNames = discoverFunctionNames(directory);
  assert.deepEqual(functionNames.sort(), [...Object.keys(functionDefinitions), 'sweep'].sort());
  await importEveryModule(path.join(directory, 'src'));
  console.log(`functions/ installs on its own and exports ${functionNames.length} functions.`);
});
