import type { TFunction } from 'i18next';
import type { Notification } from '../api/notifications';
import { formatRupees } from '../money';

type Facts = Pick<Notification, 'kind' | 'title' | 'name' | 'amountPaise' | 'count' | 'note'>;

/** The words of a notification, the same in a push and in the app's list. */
export function wordNotification(t: TFunction, { kind, title, name, amountPaise, count, note }: Facts) {
  const values = {
    name: name || t('common.formerNeighbour'),
    title: title || t('common.removedRequest'),
    amount: formatRupees(amountPaise ?? 0),
  };
  const body = t(`events.${kind}.body`, values);
  return {
    title:
      kind === 'message'
        ? t('events.message.title', { ...values, count })
        : t(`events.${kind}.title`, values),
    body: note ? `${body}\n${t('common.operatorNote', { note })}` : body,
  };
}
