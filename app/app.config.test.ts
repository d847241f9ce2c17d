import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { shell } from '@oddjobs/core/texts/en/shell';
import { expect, test } from 'vitest';

/** The native projects' settings for a store build, as Expo's plugins leave them. */
async function introspect(apiUrl) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: import.meta.dirname,
    env: { ...env, EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: apiUrl },
  });
  return JSON.parse(stdout);
}

const config = await introspect('https://api.example.com');
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('iOS asks only for the camera, photos and location, with reasons in both languages', () => {
  // The development client adds this one, and takes it out of a release as that is compiled.
  const { NSLocalNetworkUsageDescription, ...ours } = infoPlist;
  const prompts = Object.fromEntries(
    Object.entries(ours).filter(([key]) => key.endsWith('UsageDescription')),
  );

  expect(prompts).toEqual({
    NSCameraUsageDescription: shell.permissionReasons.camera,
    NSPhotoLibraryUsageDescription: shell.permissionReasons.photos,
    NSLocationWhenInUseUsageDescription: shell.permissionReasons.location,
  });
  for (const key of Object.keys(prompts))
    expect(config.locales.hi.ios[key]).toMatch(/\p{Script=Devanagari}/u);
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test("Android's manifest asks only for the network, vibration, the camera and location", () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('a release speaks only HTTPS', { timeout: 60_000 }, async () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  await expect(introspect('http://api.example.com')).rejects.toThrow();
});

test('location, contact details and content are linked to the user, crashes are not, and nothing tracks', () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: collected } = config.ios.privacyManifests;
  const kinds = (linked) =>
    collected
      .filter((each) => each.NSPrivacyCollectedDataTypeLinked === linked)
      .map((each) => each.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''));

  expect(kinds(true)).toEqual(
    expect.arrayContaining([
      'PreciseLocation',
      'Name',
      'EmailAddress',
      'PhoneNumber',
      'PhotosorVideos',
      'OtherUserContent',
    ]),
  );
  expect(kinds(false)).toEqual(['CrashData']);
  expect(NSPrivacyTracking || collected.some((each) => each.NSPrivacyCollectedDataTypeTracking)).toBe(false);
});
