import { registerDevice } from '@oddjobs/core/api/notifications';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { useApi } from '../../api/connection';
import { useDevice } from '../../device/device';
import { useOnline } from '../../device/online';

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
