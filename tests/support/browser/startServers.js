import { ensurePreview, ensureStack } from '../stack.js';

/** Playwright's global setup. The returned function is its teardown. */
export default async function startServers() {
  const servers = await Promise.all([ensureStack(), ensurePreview()]);
  return () => Promise.all(servers.map((server) => server.stop()));
}
