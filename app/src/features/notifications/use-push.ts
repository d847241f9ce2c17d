import { registerDevice } from '@oddjobs/core/api/notifications';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/connection';
import { useDevice } from '../../device/device';
import { useOnline } from '../../device/online';
import { useAppNavigation } from '../../navigation/routes';

/** Waits until the caller's screen shows, so that the phone's question does not cover the tutorial. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const { call } = useApi();
  const { push, platform } = useDevice();
  const online = useOnline();
  const focused = useIsFocused();
  const registered = useRef(false);

  useEffect(() => {
    if (!push || !online || !focused || registered.current) return;
    registered.current = true;
    push
      .getToken(t('shell.pushChannel'))
      .then((pushToken) => (pushToken ? call(registerDevice, { body: { pushToken, platform } }) : undefined))
      .catch(() => (registered.current = false));
  }, [push, online, focused, call, platform, t]);
}

export function usePushTaps() {
  const { push } = useDevice();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      push?.watchTaps((requestId) => {
        if (requestId) navigation.push('Job', { requestId });
        else navigation.popTo('Tabs', { screen: 'Notifications' });
      }),
    [push, navigation],
  );
}
