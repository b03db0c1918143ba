import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getLaunchOptions } from '../../tests/support/browser/chromium.js';
import { ensurePreview, ensureStack } from '../../tests/support/stack.js';
import { checkIndexes } from '../checks/checkIndexes.js';
import { runCommand } from '../stack/runCommand.js';
import { OUTPUT_DIRECTORY } from '../stack/settings.js';

const REPORT_PATH = path.join(OUTPUT_DIRECTORY, 'test-report.json');

const JEST = {
  args: ['--maxWorkers=2', '--json', `--outputFile=${REPORT_PATH}`],
  getCounts: (report) => ({
    passedCount: report.numPassedTests,
    failedCount: report.numFailedTests,
  }),
};

const PLAYWRIGHT = {
  // The Firestore emulator can fail a commit while a listener closes. A retried test is listed.
  args: ['--workers=2', '--retries=1', '--reporter=list,json'],
  env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
  getCounts: ({ stats }) => ({
    passedCount: stats.expected + stats.flaky,
    failedCount: stats.unexpected,
  }),
};

async function runSuite(scriptName, { args, env, getCounts }) {
  console.log(`\n=== npm run ${scriptName} ===`);
  rmSync(REPORT_PATH, { force: true });
  const child = spawn('npm', ['run', '--silent', scriptName, '--', ...args], {
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const [exitCode] = await once(child, 'exit');

  const { passedCount = 0, failedCount = 0 } = existsSync(REPORT_PATH)
    ? getCounts(JSON.parse(readFileSync(REPORT_PATH, 'utf8')))
    : {};
  // A test file that cannot load fails the run without failing any test.
  return { passedCount, failedCount: exitCode === 0 ? failedCount : Math.max(failedCount, 1) };
}

async function runIndexCheck() {
  console.log('\n=== Firestore indexes ===');
  const isCovered = await checkIndexes({ shouldWrite: process.argv.includes('--write-indexes') });
  return { passedCount: isCovered ? 1 : 0, failedCount: isCovered ? 0 : 1 };
}

await runCommand(async () => {
  // Throws now, rather than minutes later, if Chromium is missing.
  getLaunchOptions();
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  console.log('Starting the emulators and building the preview…');
  const servers = await Promise.all([ensureStack(), ensurePreview()]);

  const results = [
    await runSuite('test:unit', JEST),
    await runSuite('test:screens', JEST),
    await runSuite('test:emulator', JEST),
    await runSuite('test:e2e', PLAYWRIGHT),
    await runIndexCheck(),
  ];
  await Promise.all(servers.map((server) => server.stop()));

  const sumCounts = (field) => results.reduce((total, result) => total + result[field], 0);
  console.log(`\n${sumCounts('passedCount')} passed, ${sumCounts('failedCount')} failed`);
  if (sumCounts('failedCount') > 0) process.exitCode = 1;
});
