import { listNotifications } from '@oddjobs/core/api/notifications';
import { wordNotification } from '@oddjobs/core/texts/word-notification';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/connection';
import { useDevice, type PushTap } from '../../device/device';
import { useAppNavigation } from '../../navigation/routes';
import { useOpenNotification } from './use-open-notification';

/** A push names only its request, so its entry in the list says which screen to open. */
export function usePushTaps() {
  const { t } = useTranslation();
  const { call } = useApi();
  const { push } = useDevice();
  const navigation = useAppNavigation();
  const open = useOpenNotification();

  const follow = useEffectEvent(async ({ requestId, title, body }: PushTap) => {
    const latest = await call(listNotifications, { query: {} }).catch(() => undefined);
    const related = latest?.items.filter((each) => each.requestId === requestId) ?? [];
    const tapped =
      related.find((each) => wordNotification(t, each).title === title) ??
      // An entry for messages changes its title as more of them come.
      related.find((each) => wordNotification(t, each).body === body);
    if (tapped) open(tapped);
    else if (requestId) navigation.push('Job', { requestId });
    else navigation.popTo('Tabs', { screen: 'Notifications' });
  });

  useEffect(() => push?.watchTaps((tap) => void follow(tap)), [push]);
}
