import type { NotificationResponse } from 'expo-notifications';
import type { Device } from './device';

/** Importing this module can crash Expo Go on Android, so only a build that uses push loads it. */
const load = () => import('expo-notifications');

export const createPush = (projectId: string): Device['push'] => ({
  async getToken(channelName) {
    const notifications = await load();
    // Android asks for the permission only once a channel exists.
    await notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: notifications.AndroidImportance.HIGH,
    });
    const { granted } = await notifications.requestPermissionsAsync();
    return granted ? (await notifications.getExpoPushTokenAsync({ projectId })).data : null;
  },

  watchTaps(listener) {
    const subscribing = load().then((notifications) => {
      const tell = ({ notification }: NotificationResponse) => {
        notifications.clearLastNotificationResponse();
        const requestId = notification.request.content.data?.requestId;
        listener(typeof requestId === 'string' ? requestId : null);
      };
      const coldStart = notifications.getLastNotificationResponse();
      if (coldStart) tell(coldStart);
      return notifications.addNotificationResponseReceivedListener(tell);
    });
    return () => void subscribing.then((subscription) => subscription.remove());
  },
});
