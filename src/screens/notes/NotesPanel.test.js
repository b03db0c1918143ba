import { describe, expect, jest, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import {
  createFakeHistory,
  createIdleOutboxServices,
} from '../../../tests/support/fakeNoteServices.js';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { NotesPanel } from './NotesPanel.js';
import { UnsentNotes } from './UnsentNotes.js';

const TEXT_QUESTION = { id: 'changes', type: 'text', text: 'Anything to change?' };
const VIEWING = {
  id: 'viewing',
  propertyId: 'property',
  hostId: 'host',
  status: 'live',
  questions: [TEXT_QUESTION],
  joinedTenantIds: ['tenant', 'other'],
  participants: {
    host: { firstName: 'Imogen', isDeleted: false },
    tenant: { firstName: 'Anya', isDeleted: false },
    other: { firstName: 'Joel', isDeleted: false },
  },
};
const ENDED_VIEWING = { ...VIEWING, status: 'ended' };

function createNoteServices({ feedback = null } = {}) {
  const history = createFakeHistory([]);
  const [feedbackQuery, emptyQuery] = [createFakeLiveQuery(feedback), createFakeLiveQuery([])];
  const createAction = () => jest.fn(async () => {});
  return {
    ...createIdleOutboxServices(),
    comments: {
      createCommentHistory: () => history,
      postComment: createAction(),
      keepInterruptedDraft: createAction(),
    },
    responses: {
      observeFeedback: () => feedbackQuery,
      observeAnswers: () => emptyQuery,
      saveFeedback: createAction(),
      saveAnswer: createAction(),
      keepInterruptedFeedback: createAction(),
    },
    screenshots: { observeScreenshots: () => emptyQuery },
    threads: { sendCommentAsMessage: createAction() },
    uploadQueue: createStore(() => ({ uploads: {} })),
  };
}

function PanelScreen() {
  const [activeTab, setActiveTab] = useState('comments');
  return <NotesPanel viewing={VIEWING} activeTab={activeTab} onTabChange={setActiveTab} />;
}

async function renderPanel({ userId = 'tenant', ...options } = {}) {
  const services = createNoteServices(options);
  await renderScreen(PanelScreen, { services, user: { userId } });
  return services;
}

const pressElement = (role, name) => userEvent.press(screen.getByRole(role, { name }));
const typeComment = (text) => userEvent.paste(screen.getByLabelText('Your comment'), text);

describe('the panel', () => {
  test('keeps a comment draft while another tab is open', async () => {
    await renderPanel();
    await typeComment('Room for a table');

    await pressElement('tab', 'Captures');
    await pressElement('tab', 'Comments');

    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Room for a table');
  });

  test('puts the text back when a comment cannot be queued', async () => {
    const { comments } = await renderPanel();
    comments.postComment.mockRejectedValue(new Error('Disk full'));
    await typeComment('Room for a table');

    await pressElement('button', 'Post comment');

    expect(await screen.findByDisplayValue('Room for a table')).toBeOnTheScreen();
  });

  test.each([
    ['blank', '   '],
    ['too long', 'a'.repeat(501)],
  ])('does not post a comment that is %s', async (_, text) => {
    await renderPanel();

    await typeComment(text);

    expect(screen.getByRole('button', { name: 'Post comment' })).toBeDisabled();
  });

  test.each([
    ['Thumbs up', 4],
    ['Thumbs down', 2],
    ['5 stars', 5],
  ])('saves %s as %i and keeps the note', async (name, rating) => {
    const { responses } = await renderPanel({ feedback: { id: 'a', rating: 3, note: 'Cosy' } });

    await pressElement('radio', name);

    expect(responses.saveFeedback).toHaveBeenCalledWith(VIEWING, { id: 'a', rating, note: 'Cosy' });
  });

  test('clears the draft of a rating note once it is saved', async () => {
    const { composerDrafts } = await renderPanel({ feedback: { id: 'a', rating: 3, note: null } });
    await pressElement('button', 'Add a note');
    await userEvent.paste(screen.getByLabelText('Note'), 'Cosy');

    await pressElement('button', 'Save note');

    await waitFor(() => expect(composerDrafts.getState().drafts).toEqual({}));
  });

  test('saves an answer as it is typed', async () => {
    const { responses } = await renderPanel();
    await pressElement('tab', 'Questions');

    await userEvent.type(screen.getByLabelText('Anything to change?'), 'A tap', { skipBlur: true });

    expect(responses.saveAnswer).toHaveBeenLastCalledWith('viewing', TEXT_QUESTION, 'A tap');
  });

  test('offers the host neither a rating nor the questions', async () => {
    await renderPanel({ userId: 'host' });

    expect(screen.queryByRole('radio', { name: 'Thumbs up' })).toBeNull();
    expect(screen.queryByRole('tab', { name: 'Questions' })).toBeNull();
  });
});

describe('after the end', () => {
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
    const services = createNoteServices();
    services.composerDrafts.setDraft('comment:viewing', { text: 'Is the boiler' });

    await renderUnsentNotes(services, 'tenant');

    expect(services.comments.keepInterruptedDraft.mock.calls).toEqual([
      [ENDED_VIEWING, { text: 'Is the boiler' }],
    ]);
  });

  test('keeps a rating note that was still being typed', async () => {
    const services = createNoteServices();
    services.composerDrafts.setDraft('ratingNote:viewing', { text: 'Cosy', rating: 4 });

    await renderUnsentNotes(services, 'tenant');

    expect(services.responses.keepInterruptedFeedback.mock.calls).toEqual([
      [ENDED_VIEWING, { rating: 4, note: 'Cosy' }],
    ]);
  });

  test('offers Send as message to a tenant who can no longer read the viewing', async () => {
    const services = createNoteServices();
    await addRefusedComment(services, 'tenant');
    const viewing = { id: 'viewing', hostId: 'host', status: 'ended', questions: [] };

    await renderUnsentNotes(services, 'tenant', viewing);

    expect(screen.getByRole('button', { name: 'Send as message' })).toBeOnTheScreen();
  });

  test('offers to save a screenshot that was not sent', async () => {
    const services = createNoteServices();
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
    const services = createNoteServices();
    await addRefusedComment(services, 'host');
    const { navigation } = await renderUnsentNotes(services, 'host');

    await pressElement('button', 'Send as message');
    await pressElement('button', 'Joel');

    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Thread',
        params: { tenantId: 'other' },
      }),
    );
  });
});
