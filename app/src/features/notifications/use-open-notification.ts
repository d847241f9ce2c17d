import type { Notification } from '@oddjobs/core/api/notifications';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../session/session';
import { useMarkRead } from './data';
import { kinds, type Destination } from './kinds';

/** Marks a notification read, and opens what it is about over whatever the user was doing. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const helperId = useSession((session) => session.userId);
  const markRead = useMarkRead();

  return ({ id, kind, requestId, matchId, readAt }: Notification) => {
    const openers: Record<Destination, () => unknown> = {
      job: () => requestId && navigation.push('Job', { requestId, matchId }),
      chat: () => matchId && navigation.push('Chat', { matchId }),
      offer: () => matchId && navigation.push('OfferReview', { matchId }),
      receipt: () => requestId && navigation.push('Receipt', { requestId }),
      earnings: () => navigation.push('Earnings'),
      helperSettings: () => navigation.push('HelperSettings'),
      ownProfile: () => helperId && navigation.push('HelperProfile', { helperId }),
      contact: () => navigation.push('Legal', { page: 'contact' }),
      terms: () => navigation.push('Legal', { page: 'terms' }),
    };
    const { opens } = kinds[kind];
    if (!readAt) markRead({ id });
    if (opens) openers[opens]();
    else navigation.popTo('Tabs', { screen: 'Notifications' });
  };
}
