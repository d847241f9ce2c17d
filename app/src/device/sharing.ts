import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Device } from './device';
import { sharedFiles } from './files';

export const shareFile: Device['shareFile'] = async ({ name, mimeType, text }) => {
  const file = new File(sharedFiles(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};

export const shareText: Device['shareText'] = async (message) => {
  await Share.share({ message });
};
