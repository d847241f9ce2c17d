import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Position } from './device';

const TIMEOUT_MS = 15_000;

/** Without `maximumAge`, a browser answers with wherever it last was. */
const fresh = { accuracy: Accuracy.High, maximumAge: 0 };

export async function locate({ ask } = { ask: true }): Promise<Position> {
  try {
    const { granted, ios, android } = await (ask
      ? requestForegroundPermissionsAsync()
      : getForegroundPermissionsAsync());
    if (!granted) return { outcome: 'denied' };
    // Such a position can be kilometres out, which would misplace a pin or refuse an arrival.
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return { outcome: 'approximate' };

    const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), TIMEOUT_MS));
    const finding = getCurrentPositionAsync({ ...fresh, mayShowUserSettingsDialog: ask });
    const fix = await Promise.race([finding, timeout]);
    if (!fix) return { outcome: 'timeout' };
    return { outcome: 'found', point: { lat: fix.coords.latitude, lng: fix.coords.longitude } };
  } catch {
    return { outcome: 'unavailable' };
  }
}
