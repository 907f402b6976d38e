// Jest loads and warms up every module anew for each spec file, which for the server takes longer
// than the tests do. So only the tests' own files run in its sandbox: Node loads the rest, once a worker.
require('@swc-node/register');
const { createRequire } = require('node:module');
const { dirname, join } = require('node:path');

// The app's tests have an older Jest, whose packages come first.
const { default: Runtime } = createRequire(require.resolve('jest'))('jest-runtime');

// supertest knows a test's patterns by `instanceof RegExp`, which holds only inside the sandbox.
const SANDBOXED = [dirname(__dirname), dirname(require.resolve('supertest'))];

const isSandboxed = (file) =>
  SANDBOXED.some((folder) => file.startsWith(folder)) && file !== join(__dirname, 'stand-in.ts');

module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    // This one has the metadata of Nest's decorators.
    environment.global.Reflect = Reflect;
  }

  requireModuleOrMock(from, name) {
    const nodeRequire = createRequire(from);
    return isSandboxed(nodeRequire.resolve(name))
      ? super.requireModuleOrMock(from, name)
      : nodeRequire(name);
  }
};
