import { expect, test } from '@jest/globals';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { useContext } from 'react';
import { createStore } from 'zustand/vanilla';
import { renderScreen } from '../../tests/support/renderScreen.js';
import { useInviteLinkNavigation } from './useInviteLinkNavigation.js';

test('holds an invite link until the user leaves the call', async () => {
  const store = createStore(() => ({ pendingLink: null }));
  const inviteLinks = { ...store, clearPendingLink: () => store.setState({ pendingLink: null }) };
  function LinkListener() {
    const navigationRef = useContext(NavigationContainerRefContext);
    useInviteLinkNavigation({ navigationRef, stage: 'home' });
    return null;
  }
  const { navigation } = await renderScreen(LinkListener, {
    services: { inviteLinks },
    routeNames: ['LiveViewing', 'Invite'],
  });
  await act(async () => navigation.navigate('LiveViewing'));

  await act(async () => store.setState({ pendingLink: { inviteId: 'i1', token: 't1' } }));
  expect(navigation.getCurrentRoute().name).toBe('LiveViewing');
  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Invite',
    params: { inviteId: 'i1' },
  });
});
