import { ensurePreview, ensureStack } from '../stack.js';

/** Playwright's global setup. The returned function is its teardown. */
export default async function startServers() {
  // Playwright tears down on SIGINT only. A normal exit stops the servers too.
  process.once('SIGTERM', () => process.exit(1));
  const servers = await Promise.all([ensureStack(), ensurePreview()]);
  return () => Promise.all(servers.map((server) => server.stop()));
}
