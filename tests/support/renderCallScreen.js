import { jest } from '@jest/globals';
import { View } from 'react-native';
import { createFakeCallService } from '../../dev/fakes/fakeCallService.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { createFakeHistory, createIdleOutboxServices } from './fakeNoteServices.js';
import { createFakeLiveQuery } from './fakeServices.js';
import { renderScreen } from './renderScreen.js';

export const VIEWING_ID = 'viewing-1';

function createViewingRecord({ startsInMin = -5, ...fields }) {
  const startsAt = Date.now() + startsInMin * MINUTE_MS;
  return {
    id: VIEWING_ID,
    roomName: VIEWING_ID,
    status: 'live',
    hostId: 'host',
    host: { displayName: 'Imogen Hale', avatarKey: null, isDeleted: false },
    property: { title: 'Mews house with courtyard', coverKey: null },
    startsAt,
    startedAt: startsAt,
    endsAt: startsAt + 30 * MINUTE_MS,
    participantIds: ['host', 'tenant'],
    participants: { host: { firstName: 'Imogen' }, tenant: { firstName: 'Anya' } },
    joinedTenantIds: ['tenant'],
    questions: [],
    listingPhotos: [],
    ...fields,
  };
}

/** Enough of the notes services for the comments tab of a viewing without comments. */
function createNoteServices() {
  const history = createFakeHistory([]);
  const feedback = createFakeLiveQuery(null);
  return {
    comments: { createCommentHistory: () => history },
    responses: { observeFeedback: () => feedback },
    ...createIdleOutboxServices(),
  };
}

/**
 * Renders the lobby or the live screen on the fake CallService.
 * @param {object} [options]
 * @param {'host'|'tenant'} [options.userId]
 * @param {object} [options.viewing] Overrides fields of a live viewing, or its `startsInMin`.
 */
export async function renderCallScreen(
  ScreenComponent,
  { userId = 'tenant', viewing = {}, call = createFakeCallService(), params, isOnline } = {},
) {
  const viewingQuery = createFakeLiveQuery(createViewingRecord(viewing));
  const callAccess = { getVideoToken: jest.fn(async () => ({})) };
  const viewings = { observeViewing: () => viewingQuery, endViewing: jest.fn() };
  const { navigation, services } = await renderScreen(ScreenComponent, {
    params: { viewingId: VIEWING_ID, ...params },
    user: { userId },
    isOnline,
    routeNames: ['Lobby', 'LiveViewing', 'Report'],
    adapters: {
      VideoView: (props) => <View accessible role="img" aria-label={props['aria-label']} />,
      openSystemSettings: jest.fn(),
      playHaptic() {},
    },
    services: {
      ...createNoteServices(),
      call,
      callAccess,
      viewings,
    },
  });

  return {
    call,
    callAccess,
    viewings,
    navigation,
    viewingQuery,
    adapters: services.adapters,
    updateViewing: (fields) =>
      viewingQuery.setState(({ data }) => ({ data: { ...data, ...fields } })),
  };
}
