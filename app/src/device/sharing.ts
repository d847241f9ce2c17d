import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Device } from './device';

export const shareFile: Device['shareFile'] = async ({ name, mimeType, text }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};

export const shareText: Device['shareText'] = async (message) => {
  await Share.share({ message });
};
