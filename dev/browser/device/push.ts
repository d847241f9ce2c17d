import type { Device, PushTap } from '@oddjobs/app/src/device/device';

function allow() {
  sessionStorage['dev.pushToken'] ??= `browser-${crypto.randomUUID()}`;
  return Promise.resolve();
}

/** The dev server keeps what is pushed to this token. A `push-tap` event on the window plays a tap. */
export const push: Device['push'] = {
  permission: () => Promise.resolve('dev.pushToken' in sessionStorage ? 'granted' : 'askable'),
  askPermission: allow,
  openSettings: allow,
  getToken: () => Promise.resolve(String(sessionStorage['dev.pushToken'])),
  mute: () => () => undefined,
  dismissAll: () => Promise.resolve(),
  watchTaps(listener) {
    const tell = (event: Event) => listener((event as CustomEvent<PushTap>).detail);
    addEventListener('push-tap', tell);
    return () => removeEventListener('push-tap', tell);
  },
};
