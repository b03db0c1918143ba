import { once } from 'node:events';
import { expect, test } from '@jest/globals';
import express from 'express';
import { links } from '../../functions/src/viewings/links/links.js';
import { stackSettings } from '../support/stack.js';

const fetchLink = (path, options) => fetch(stackSettings.linkOrigin + path, options);

async function fetchAssociationFile(path) {
  const appLinks = {
    appleAppId: 'TEAM123.test.porchlight',
    androidPackage: 'test.porchlight',
    androidCertificateFingerprints: ['AB:CD'],
  };
  const server = express()
    .use((request, response) =>
      links.execute({ context: { config: { appLinks } }, request, response }),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const content = await (await fetch(`http://127.0.0.1:${server.address().port}${path}`)).json();
  server.close();
  return content;
}

test('the invite page carries the deep link and is not cached', async () => {
  const response = await fetchLink('/invite/abc-1?token=T_1');

  expect(await response.text()).toContain('href="porchlight://invite/abc-1?token=T_1"');
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});

test('the invite page drops a token that contains markup', async () => {
  const response = await fetchLink(`/invite/abc?token=${encodeURIComponent('"><b>')}`);

  expect(await response.text()).toContain('href="porchlight://invite/abc">');
});

test('the open page links to the app', async () => {
  expect(await (await fetchLink('/open')).text()).toContain('href="porchlight://"');
});

test.each([
  ['GET', '/invite/', 404],
  ['GET', '/.well-known/assetlinks.json', 404],
  ['POST', '/invite/abc', 405],
])('%s %s responds with %i when app links are not configured', async (method, path, status) => {
  expect((await fetchLink(path, { method })).status).toBe(status);
});

test('the Apple association file claims invite links', async () => {
  expect(await fetchAssociationFile('/.well-known/apple-app-site-association')).toEqual({
    applinks: {
      details: [{ appIDs: ['TEAM123.test.porchlight'], components: [{ '/': '/invite/*' }] }],
    },
  });
});

test('the Android association file names the package and its certificates', async () => {
  expect(await fetchAssociationFile('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: 'test.porchlight', sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});
