import { useEffect } from 'react';
import { useServices } from '../hooks/useServices.js';
import { showToast } from '../utils/toast.js';
import { isInCall } from './isInCall.js';

/** Opens the lobby of the viewing whose reminder was tapped, also when the tap launched the app. */
export function useReminderNavigation({ navigationRef, stage }) {
  const { localNotifications } = useServices().adapters;

  useEffect(() => {
    if (stage !== 'home') return undefined;
    return localNotifications.subscribeToTaps(({ viewingId }) => {
      if (isInCall(navigationRef)) {
        showToast('Your next viewing starts soon. Leave this one to open its lobby.');
      } else {
        navigationRef.navigate('Lobby', { viewingId });
      }
    });
  }, [localNotifications, navigationRef, stage]);
}
