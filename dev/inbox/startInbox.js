import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { LOOPBACK_HOST } from '../stack/addresses.js';
import { listAuthMessages } from './authMessages.js';
import { createSmtpServer } from './smtpServer.js';

const PAGE_DIRECTORY = fileURLToPath(new URL('page', import.meta.url));

function createInboxApp({ settings, messages, behaviors }) {
  const app = express();
  app.use(express.static(PAGE_DIRECTORY));

  app.get('/api/messages', (request, response) => {
    response.json(messages.filter((message) => message.recipients.includes(request.query.to)));
  });

  app.get('/api/inbox', async (_request, response) => {
    const allMessages = [...messages, ...(await listAuthMessages(settings))];
    response.json({
      previewUrl: settings.previewUrl,
      linkOrigin: settings.linkOrigin,
      messages: allMessages.sort((first, second) => second.receivedAt - first.receivedAt),
    });
  });

  app.put('/api/behaviors/:address', express.json(), (request, response) => {
    behaviors.set(request.params.address, request.body);
    response.sendStatus(204);
  });
  return app;
}

/** Starts the SMTP server, and the page and API that show what it received. */
export async function startInbox(settings) {
  const savedMailPath = path.join(settings.dataDirectory, 'mail.json');
  const messages = existsSync(savedMailPath) ? JSON.parse(await readFile(savedMailPath)) : [];
  const behaviors = new Map();

  const smtpServer = createSmtpServer({ behaviors, onMessage: (mail) => messages.push(mail) });
  const app = createInboxApp({ settings, messages, behaviors });
  const httpServer = app.listen(settings.ports.inbox, LOOPBACK_HOST);
  await Promise.all([
    once(httpServer, 'listening'),
    once(smtpServer.listen(settings.ports.smtp, LOOPBACK_HOST), 'listening'),
  ]);

  return {
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      smtpServer.close();
      await writeFile(savedMailPath, JSON.stringify(messages));
    },
  };
}
