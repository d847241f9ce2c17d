// Expo's own fetch is native code. This setting of Expo's leaves the runtime's in place, which here is Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/+([a-z-]).test.ts', `**/*.${platform}.test.ts`],
  // The icons are .mjs files, which the preset leaves as they are.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-native|expo|react-navigation)|standard-navigation|lucide-react-native)',
    // Already plain JavaScript, and the slowest file to compile.
    '/ReactFabric-dev\\.js$',
  ],
});

export default {
  projects: ['ios', 'android'].map(project),
  globalSetup: './test/phone/support/start-server.js',
  globalTeardown: './test/phone/support/stop-server.js',
  maxWorkers: 2,
  testTimeout: 180_000,
};
