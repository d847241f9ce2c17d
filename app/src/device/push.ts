import type { Notification, NotificationResponse } from 'expo-notifications';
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

function contentOf({ request }: Notification) {
  const { title, body, data } = request.content;
  return { title, body, requestId: typeof data?.requestId === 'string' ? data.requestId : null };
}

/** Without a handler, a push that comes while the app is open is dropped unseen. */
async function showWhileOpen(isMuted: (requestId: string | null) => boolean) {
  (await load()).setNotificationHandler({
    handleNotification(notification) {
      const show = !isMuted(contentOf(notification).requestId);
      return Promise.resolve({
        shouldShowBanner: show,
        shouldShowList: show,
        // Android shows no banner for a silent one.
        shouldPlaySound: show,
        shouldSetBadge: false,
      });
    },
  });
}

export function createPush(projectId: string): Device['push'] {
  const mutes = new Set<{ requestId: string }>();
  void showWhileOpen((requestId) => [...mutes].some((mute) => mute.requestId === requestId));

  return {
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
          listener(contentOf(notification));
        };
        const coldStart = notifications.getLastNotificationResponse();
        if (coldStart) tell(coldStart);
        return notifications.addNotificationResponseReceivedListener(tell);
      });
      return () => void subscribing.then((subscription) => subscription.remove());
    },

    mute(requestId) {
      const mute = { requestId };
      mutes.add(mute);
      return () => void mutes.delete(mute);
    },

    dismissAll: async () => (await load()).dismissAllNotificationsAsync(),
  };
}
