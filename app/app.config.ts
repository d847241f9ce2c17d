// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { shell as english } from '@oddjobs/core/texts/en/shell';
import { shell as hindi } from '@oddjobs/core/texts/hi/shell';
import { languages } from '@oddjobs/core/texts/languages';
import type { ExpoConfig } from 'expo/config';
import { palettes } from './src/ui/palette';

const {
  ANDROID_MAPS_API_KEY,
  EAS_BUILD_PROFILE = 'development',
  EAS_PROJECT_ID,
  EXPO_PUBLIC_API_URL,
  GOOGLE_SERVICES_JSON,
  APP_ID = 'app.oddjobs.mobile',
} = process.env as Partial<Record<string, string>>;

const isRelease = EAS_BUILD_PROFILE !== 'development';
if (isRelease && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(`A ${EAS_BUILD_PROFILE} build needs EXPO_PUBLIC_API_URL, the server's https:// address.`);
}

const reasons = english.permissionReasons;

const iosPrompts = ({ permissionReasons }: typeof hindi) => ({
  ios: {
    NSCameraUsageDescription: permissionReasons.camera,
    NSPhotoLibraryUsageDescription: permissionReasons.photos,
    NSLocationWhenInUseUsageDescription: permissionReasons.location,
  },
});

const linkedToUser = [
  'PreciseLocation',
  'CoarseLocation',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'CustomerSupport',
  'OtherUserContent',
  'PaymentInfo',
  'PurchaseHistory',
  'UserID',
  'DeviceID',
  'OtherDataTypes',
];

const collected = (kind: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: linkedToUser.includes(kind),
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

/** What React Native and Expo's modules call, each for the app's own files, settings and timers. */
const accessReasons = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

/** The template and the libraries ask for these, for features that the app doesn't use. */
const unusedPermissions = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'RECEIVE_BOOT_COMPLETED',
];

export default {
  name: 'Odd Jobs',
  slug: 'oddjobs',
  scheme: 'oddjobs',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: iosPrompts(english), hi: iosPrompts(hindi) },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is only for `npm run dev:phone`. Android likewise allows it in debug builds alone.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      LSApplicationQueriesSchemes: ['tel'],
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [...linkedToUser, 'CrashData'].map(collected),
      NSPrivacyAccessedAPITypes: Object.entries(accessReasons).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The stored answers hold other people's addresses.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: palettes.light.cloth },
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: reasons.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: reasons.photos, cameraPermission: reasons.camera, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: languages }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.accent, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: palettes.light.cloth },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
  ],
  extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY), eas: { projectId: EAS_PROJECT_ID } },
} satisfies ExpoConfig;
