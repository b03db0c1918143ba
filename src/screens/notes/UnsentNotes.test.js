import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createIdleOutboxServices } from '../../../tests/support/fakeNoteServices.js';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { pressButton } from '../../../tests/support/screenSteps.js';
import { UnsentNotes } from './UnsentNotes.js';

const ENDED_VIEWING = {
  id: 'viewing',
  propertyId: 'property',
  hostId: 'host',
  status: 'ended',
  questions: [],
  joinedTenantIds: ['tenant', 'other'],
  participants: {
    host: { firstName: 'Imogen', isDeleted: false },
    tenant: { firstName: 'Anya', isDeleted: false },
    other: { firstName: 'Joel', isDeleted: false },
  },
};

function createServices() {
  const screenshotsQuery = createFakeLiveQuery([]);
  return {
    ...createIdleOutboxServices(),
    comments: { keepInterruptedDraft: jest.fn(async () => {}) },
    responses: { keepInterruptedFeedback: jest.fn(async () => {}) },
    screenshots: { observeScreenshots: () => screenshotsQuery },
    threads: { sendCommentAsMessage: async () => {} },
    uploadQueue: createStore(() => ({ uploads: {} })),
  };
}

function renderUnsentNotes(services, userId, viewing = ENDED_VIEWING) {
  const Screen = () => <UnsentNotes viewing={viewing} />;
  return renderScreen(Screen, { services, user: { userId }, routeNames: ['Thread'] });
}

function addRefusedComment({ outbox }, authorId) {
  const fields = {
    viewingId: 'viewing',
    authorId,
    category: 'other',
    videoOffsetSec: 1,
    text: 'Hi',
  };
  return outbox.addRefused({
    collectionName: 'comments',
    documentId: 'a',
    operation: 'create',
    fields,
  });
}

test('keeps a comment that was still being typed', async () => {
  const services = createServices();
  services.composerDrafts.setDraft('comment:viewing', { text: 'Is the boiler' });

  await renderUnsentNotes(services, 'tenant');

  expect(services.comments.keepInterruptedDraft.mock.calls).toEqual([
    [ENDED_VIEWING, { text: 'Is the boiler' }],
  ]);
});

test('keeps a rating note that was still being typed', async () => {
  const services = createServices();
  services.composerDrafts.setDraft('ratingNote:viewing', { text: 'Cosy', rating: 4 });

  await renderUnsentNotes(services, 'tenant');

  expect(services.responses.keepInterruptedFeedback.mock.calls).toEqual([
    [ENDED_VIEWING, { rating: 4, note: 'Cosy' }],
  ]);
});

test('offers Send as message to a tenant who can no longer read the viewing', async () => {
  const services = createServices();
  await addRefusedComment(services, 'tenant');
  const viewing = { id: 'viewing', hostId: 'host', status: 'ended', questions: [] };

  await renderUnsentNotes(services, 'tenant', viewing);

  expect(screen.getByRole('button', { name: 'Send as message' })).toBeOnTheScreen();
});

test('offers to save a screenshot that was not sent', async () => {
  const services = createServices();
  await services.outbox.addRefused({
    collectionName: 'screenshots',
    documentId: 'screenshot',
    operation: 'put',
    fields: { viewingId: 'viewing', storageKey: 'key', roomTag: 'garden', videoOffsetSec: 1 },
  });

  await renderUnsentNotes(services, 'tenant');

  expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeOnTheScreen();
});

test('lets the host choose the tenant who gets an unsent comment', async () => {
  const services = createServices();
  await addRefusedComment(services, 'host');
  const { navigation } = await renderUnsentNotes(services, 'host');

  await pressButton('Send as message');
  await pressButton('Joel');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: { tenantId: 'other' },
    }),
  );
});
