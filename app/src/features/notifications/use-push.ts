import { listNotifications, registerDevice } from '@oddjobs/core/api/notifications';
import { wordNotification } from '@oddjobs/core/texts/word-notification';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { useApi } from '../../api/connection';
import { useDevice, type PushTap } from '../../device/device';
import { useOnline } from '../../device/online';
import { useAppNavigation } from '../../navigation/routes';
import { useOpenNotification } from './use-open-notification';

/** Read through SWR, so that every screen shares it and a return from the phone's settings updates it. */
export function usePushPermission() {
  const { t } = useTranslation();
  const { push } = useDevice();
  const { data: permission, mutate } = useSWR(push && 'push-permission', () => push?.permission());

  async function ask() {
    await push?.askPermission(t('shell.pushChannel'));
    await mutate();
  }

  return { permission, ask };
}

/** Gives the server this phone's token once pushes are allowed. It never asks. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const { call } = useApi();
  const { push, platform } = useDevice();
  const { permission } = usePushPermission();
  // Each reconnect, and each return to the caller's screen, is another chance after a failure.
  const online = useOnline();
  const focused = useIsFocused();
  const registered = useRef(false);

  useEffect(() => {
    if (permission !== 'granted' || !online || !focused || registered.current) return;
    registered.current = true;
    push
      ?.getToken(t('shell.pushChannel'))
      .then((pushToken) => call(registerDevice, { body: { pushToken, platform } }))
      .catch(() => (registered.current = false));
  }, [push, permission, online, focused, call, platform, t]);
}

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
