const { NOW } = require('./test/support/clock.json');

const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.spec.{ts,tsx}'],
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES.join('|')})`, '/core/dist/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '\\.css$': '<rootDir>/test/support/stylesheet.js',
    // The router's test tools want Jest 29's, and the workspace's root has the server's Jest 30.
    '^expect/build/matchers$': require.resolve('expect/build/matchers', {
      paths: [require.resolve('jest-circus', { paths: [require.resolve('jest')] })],
    }),
  },
  // Set here, because the router's test tools start the fake timers afresh.
  fakeTimers: { now: Date.parse(NOW) },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  // With a cold cache, the first test also waits for React Native to be compiled.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: ['ios', 'android'].map(project),
};
