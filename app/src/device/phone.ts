import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { watchCrashes } from './crashes';
import { DateTimeInput } from './date-time-input';
import type { Device } from './device';
import { eraseFiles } from './files';
import { language } from './language';
import { openUrl } from './links';
import { locate } from './location';
import { NativeMap } from './map';
import { watchNetwork } from './network';
import { photos } from './photos';
import { picker } from './picker';
import { createPush } from './push';
import { shareFile, shareText } from './sharing';
import { tokenStore } from './token-store';

/** What app.config.ts says of this build. */
const build: { hasAndroidMapsKey?: boolean; eas?: { projectId?: string } } =
  Constants.expoConfig?.extra ?? {};

const isIos = Platform.OS === 'ios';

export const phone: Device = {
  platform: isIos ? 'ios' : 'android',
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  now: () => new Date(),
  language,
  tokenStore,
  storage: AsyncStorage,
  watchNetwork,
  locate,
  // Google's map ends the app when it is drawn without a key.
  Map: isIos || build.hasAndroidMapsKey ? NativeMap : null,
  DateTimeInput,
  picker,
  photos,
  eraseFiles,
  push: build.eas?.projectId ? createPush(build.eas.projectId) : null,
  shareFile,
  shareText,
  openUrl,
  watchCrashes,
};
