import type { Device } from './device';

export const watchCrashes: Device['watchCrashes'] = (listener) => {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    void listener(error).finally(() => usualHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(usualHandler);
};
