const { NOW } = require('./test/support/clock.json');

const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

// The preset's Babel takes 100 s to compile React Native and the app, and again for each platform.
const swc = (platform, parser) => [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser,
      transform: {
        react: { runtime: 'automatic', importSource: 'nativewind' },
        useDefineForClassFields: false,
        optimizer: {
          simplify: false,
          globals: { vars: { 'process.env.EXPO_OS': `'${platform}'` } },
        },
      },
    },
  },
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.spec.{ts,tsx}'],
  transform: {
    '\\.tsx?$': swc(platform, { syntax: 'typescript', tsx: true }),
    '\\.jsx?$': swc(platform, {
      syntax: 'flow',
      jsx: true,
      all: true,
      components: true,
      enums: true,
    }),
  },
  transformIgnorePatterns: [`/node_modules/(?!${SOURCE_PACKAGES.join('|')})`, '/core/dist/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '\\.css$': '<rootDir>/test/support/stylesheet.js',
  },
  fakeTimers: { now: Date.parse(NOW) },
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
});

module.exports = {
  // With a cold cache, the first test also waits for React Native to be compiled.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: ['ios', 'android'].map(project),
};
