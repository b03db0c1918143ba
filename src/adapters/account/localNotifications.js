import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/**
 * @typedef {object} LocalNotifications Notifications that the phone raises without a server.
 * @property {() => Promise<{isGranted: boolean, canAskAgain: boolean}>} getPermission
 * @property {() => Promise<{isGranted: boolean, canAskAgain: boolean}>} requestPermission
 * @property {(notification: {id: string, title: string, body: string, dueAt: number, data: object}) => Promise<void>} schedule
 * @property {() => Promise<void>} cancelScheduled
 * @property {() => Promise<void>} dismissPresented
 * @property {(listener: (data: object) => void) => () => void} subscribeToTaps Reports each tap
 *   once, including the tap that launched the app.
 */

const CHANNEL_ID = 'viewing-reminders';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

function toPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Viewing reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  // Android 13 shows the prompt only once the app has a channel.
  await createChannel();
  return toPermission(await Notifications.requestPermissionsAsync());
}

async function schedule({ id, title, body, dueAt, data }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: dueAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    // The library keeps the last response, which the next subscriber would otherwise receive.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** @returns {LocalNotifications} */
export function createLocalNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    schedule,
    cancelScheduled: Notifications.cancelAllScheduledNotificationsAsync,
    dismissPresented: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
