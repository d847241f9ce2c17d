import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from './device';

/** While the caller's screen is on top, pushes about this request show no banner. */
export function useMutedPushes(requestId: string) {
  const { push } = useDevice();
  useFocusEffect(useCallback(() => push?.mute(requestId), [push, requestId]));
}
