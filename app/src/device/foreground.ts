import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export const isInForeground = () => AppState.currentState !== 'background';

export function watchForeground(listener: (inForeground: boolean) => void) {
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
}

export const useInForeground = () => useSyncExternalStore(watchForeground, isInForeground);
