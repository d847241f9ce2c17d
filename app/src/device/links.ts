import { Linking } from 'react-native';
import type { Device } from './device';

export const openUrl: Device['openUrl'] = async (url) => {
  try {
    await Linking.openURL(url);
  } catch (failure) {
    // An iPhone asks before it dials, and can report Cancel as a failure.
    const changedMind = url.startsWith('tel:') && (await Linking.canOpenURL(url));
    if (!changedMind) throw failure;
  }
};
