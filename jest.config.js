const project = (name, rest) => ({
  displayName: name,
  rootDir: name,
  roots: ['<rootDir>/test'],
  transform: { '\\.ts$': ['ts-jest', { tsconfig: `${__dirname}/tsconfig.base.json` }] },
  ...rest,
});

module.exports = {
  testTimeout: 60_000,
  // An embedded database never gives its WebAssembly memory back.
  workerIdleMemoryLimit: '2GB',
  projects: [
    project('core'),
    project('api', { globalSetup: '<rootDir>/test/support/template.ts' }),
  ],
};
