const project = (name) => ({
  displayName: name,
  rootDir: name,
  roots: ['<rootDir>/test'],
  transform: { '\\.ts$': `${__dirname}/scripts/jest-transform.js` },
  transformIgnorePatterns: ['/node_modules/', '/dist/'],
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  // An embedded database never gives its WebAssembly memory back.
  workerIdleMemoryLimit: '2GB',
  projects: [project('core'), project('api')],
};
