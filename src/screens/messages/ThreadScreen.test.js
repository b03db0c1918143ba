import { expect, jest, test } from '@jest/globals';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../functions/domain/errors.js';
import { DELETED_PERSON_SUMMARY } from '../../../functions/domain/users.js';
import {
  createFakeHistory,
  createIdleOutboxServices,
} from '../../../tests/support/fakeNoteServices.js';
import { createFakeLiveQuery } from '../../../tests/support/fakeServices.js';
import { renderScreen } from '../../../tests/support/renderScreen.js';
import { ThreadScreen } from './ThreadScreen.js';

const PARAMS = { propertyId: 'property', landlordId: 'landlord', tenantId: 'tenant' };
const THREAD = {
  ...PARAMS,
  id: 'property_tenant',
  landlord: { displayName: 'Imogen Hale', avatarKey: null, isDeleted: false },
  property: { title: 'Mews house', addressText: '', rentAmount: null, coverKey: null },
};
const OWN_MESSAGE = { id: 'own', senderId: 'tenant', body: 'Thank you!', createdAt: 1000 };
const REPLY = { id: 'reply', senderId: 'landlord', body: 'A pleasure', createdAt: 2000 };

async function renderThread({ threads = [THREAD], openThread, isOnline } = {}) {
  const history = createFakeHistory([OWN_MESSAGE]);
  const [threadsQuery, emptyQuery, propertyQuery] = [threads, [], null].map((data) =>
    createFakeLiveQuery(data),
  );
  const markThreadRead = jest.fn(async () => {});
  const appState = createStore(() => ({ isForeground: true }));
  const { services } = await renderScreen(ThreadScreen, {
    params: PARAMS,
    user: { userId: 'tenant', role: 'tenant' },
    isOnline,
    adapters: { subscribeToAppState: appState.subscribe },
    services: {
      ...createIdleOutboxServices(),
      threads: {
        localReadTimes: createStore(() => ({})),
        observeThreads: () => threadsQuery,
        observeReadMarkers: () => emptyQuery,
        createMessageHistory: () => history,
        markThreadRead,
        openThread,
      },
      safety: { observeBlocks: () => emptyQuery },
      properties: { observeProperty: () => propertyQuery },
    },
  });
  const receiveReply = () => act(async () => history.setState({ data: [REPLY, OWN_MESSAGE] }));
  return { outbox: services.outbox, appState, markThreadRead, receiveReply };
}

test('marks a reply as read up to its own time', async () => {
  const { markThreadRead, receiveReply } = await renderThread();

  await receiveReply();

  expect(markThreadRead.mock.calls).toEqual([['property_tenant', 2000]]);
});

test('leaves a reply unread while the app is in the background', async () => {
  const { appState, markThreadRead, receiveReply } = await renderThread();
  await act(async () => appState.setState({ isForeground: false }));

  await receiveReply();

  expect(markThreadRead).not.toHaveBeenCalled();
});

test('shows a thread with a deleted user read-only, with the user’s own messages', async () => {
  await renderThread({ threads: [{ ...THREAD, landlord: DELETED_PERSON_SUMMARY }] });

  expect(screen.getByRole('heading', { name: 'Deleted user' })).toBeOnTheScreen();
  expect(screen.getByText('Thank you!')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

test('restores a deleted unsent message on Undo', async () => {
  const { outbox } = await renderThread();
  await act(() =>
    outbox.addRefused({
      collectionName: 'messages',
      documentId: 'unsent',
      operation: 'create',
      timestampField: 'createdAt',
      fields: { threadId: THREAD.id, senderId: 'tenant', body: 'Is there parking?' },
    }),
  );

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  expect(screen.queryByText('Is there parking?')).toBeNull();
  await userEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Is there parking?')).toBeOnTheScreen();
});

test('explains why a new thread cannot be opened', async () => {
  const openThread = () => Promise.reject(new AppError('not-connected', 'No invite'));

  await renderThread({ threads: [], openThread });

  expect(await screen.findByText(/share an invitation with/)).toBeOnTheScreen();
});

test('waits for a connection to open a new thread', async () => {
  const openThread = jest.fn();

  await renderThread({ threads: [], openThread, isOnline: false });

  expect(screen.getByText(/as soon as you’re back online/)).toBeOnTheScreen();
  expect(openThread).not.toHaveBeenCalled();
});
