import type { NotificationResponse } from 'expo-notifications';
import { Linking } from 'react-native';
import type { Device } from './device';

/** Importing this module can crash Expo Go on Android, so only a build that uses push loads it. */
const load = () => import('expo-notifications');

/** Android asks for the permission, and shows a push, only once a channel exists. */
async function loadWithChannel(name: string) {
  const notifications = await load();
  await notifications.setNotificationChannelAsync('default', {
    name,
    importance: notifications.AndroidImportance.HIGH,
  });
  return notifications;
}

export const createPush = (projectId: string): Device['push'] => ({
  async permission() {
    const { granted, canAskAgain } = await (await load()).getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'refused';
  },

  async askPermission(channelName) {
    const notifications = await loadWithChannel(channelName);
    await notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async getToken(channelName) {
    const notifications = await loadWithChannel(channelName);
    return (await notifications.getExpoPushTokenAsync({ projectId })).data;
  },

  watchTaps(listener) {
    const subscribing = load().then((notifications) => {
      const tell = ({ notification }: NotificationResponse) => {
        notifications.clearLastNotificationResponse();
        const { title, body, data } = notification.request.content;
        listener({ title, body, requestId: typeof data?.requestId === 'string' ? data.requestId : null });
      };
      const coldStart = notifications.getLastNotificationResponse();
      if (coldStart) tell(coldStart);
      return notifications.addNotificationResponseReceivedListener(tell);
    });
    return () => void subscribing.then((subscription) => subscription.remove());
  },
});
