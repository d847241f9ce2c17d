import type { Device } from '@oddjobs/app/src/device/device';

/** The dev server keeps what is pushed to this token. A `push-tap` event on the window plays a tap. */
export const push: Device['push'] = {
  getToken: () =>
    Promise.resolve((sessionStorage['dev.pushToken'] ??= `browser-${crypto.randomUUID()}`) as string),
  watchTaps(listener) {
    const tell = (event: Event) => listener((event as CustomEvent<string | null>).detail);
    addEventListener('push-tap', tell);
    return () => removeEventListener('push-tap', tell);
  },
};
