import { readFile } from 'node:fs/promises';
import { APP_SCHEME, createInviteDeepLink, parseInvitePath } from '../../../domain/invites.js';
import { defineEndpoint } from '../../core/definitions.js';
import { LOGO_URL } from '../../mail/brand.js';
import { createAndroidAssociation, createAppleAssociation } from './associationFiles.js';
import { renderLinkPage } from './renderLinkPage.js';

const ASSOCIATION_FACTORIES = new Map([
  ['/.well-known/apple-app-site-association', createAppleAssociation],
  ['/.well-known/assetlinks.json', createAndroidAssociation],
]);

// The URL carries the invite token, so it must stay out of caches, referrers and search indexes.
const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

function getLinkTarget(request) {
  if (request.path === '/open') return { kind: 'app', deepLink: `${APP_SCHEME}://` };
  const link = parseInvitePath(request.url);
  return link && { kind: 'invite', deepLink: createInviteDeepLink(link) };
}

/** Serves the pages behind e-mail buttons, and the files that let iOS and Android skip them. */
export const links = defineEndpoint({
  async execute({ context, request, response }) {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.status(405).set('Allow', 'GET, HEAD').end();
      return;
    }

    const createAssociation = ASSOCIATION_FACTORIES.get(request.path);
    if (createAssociation && context.config.appLinks) {
      response.json(createAssociation(context.config.appLinks));
      return;
    }

    const target = getLinkTarget(request);
    const page = renderLinkPage({ target, logo: await readFile(LOGO_URL) });
    response
      .status(target ? 200 : 404)
      .set(PAGE_HEADERS)
      .type('html')
      .send(page);
  },
});
