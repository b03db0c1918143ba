import { afterEach, expect, jest, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createStore } from 'zustand/vanilla';
import {
  createFakeHistory,
  createIdleOutboxServices,
} from '../../../tests/support/fakeNoteServices.js';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { NotesPanel } from './NotesPanel.js';

const TEXT_QUESTION = { id: 'changes', type: 'text', text: 'Anything to change?' };
const VIEWING = { id: 'viewing', hostId: 'host', status: 'live', questions: [TEXT_QUESTION] };

function createNoteServices({ feedback = null } = {}) {
  const history = createFakeHistory([]);
  const feedbackQuery = createFakeLiveQuery(feedback);
  const emptyQuery = createFakeLiveQuery([]);
  const createAction = () => jest.fn(async () => {});
  return {
    ...createIdleOutboxServices(),
    comments: { createCommentHistory: () => history, postComment: createAction() },
    responses: {
      observeFeedback: () => feedbackQuery,
      observeAnswers: () => emptyQuery,
      saveFeedback: createAction(),
      saveAnswer: createAction(),
    },
    screenshots: { observeScreenshots: () => emptyQuery },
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

function setKeyboardVisible(isVisible) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
}

afterEach(() => setKeyboardVisible(false));

test('hides the rating and the tabs while the keyboard is open', async () => {
  setKeyboardVisible(true);

  await renderPanel();

  expect(screen.getByLabelText('Your comment')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Thumbs up' })).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Comments' })).toBeNull();
});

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
