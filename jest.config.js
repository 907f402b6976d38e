const SWC = {
  jsc: {
    target: 'es2022',
    parser: { syntax: 'typescript', decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
  },
};

const project = (name) => ({
  displayName: name,
  rootDir: name,
  roots: ['<rootDir>/test'],
  transform: { '\\.ts$': ['@swc/jest', SWC] },
  transformIgnorePatterns: ['/node_modules/', '/dist/'],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  // An embedded database never gives its WebAssembly memory back.
  workerIdleMemoryLimit: '2GB',
  projects: [
    project('core'),
    { ...project('api'), runtime: require.resolve('./api/test/support/jest-runtime') },
  ],
};
