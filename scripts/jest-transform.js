// Compiles TypeScript for Jest with SWC, which is many times faster than the compiler itself.
const { transformSync } = require('@swc/core');

const jsc = {
  target: 'es2022',
  parser: { syntax: 'typescript', decorators: true },
  transform: {
    legacyDecorator: true,
    decoratorMetadata: true,
    useDefineForClassFields: false,
    hidden: { jest: true },
  },
};

exports.process = (source, filename) =>
  transformSync(source, {
    filename,
    jsc,
    sourceMaps: true,
    // `import()` stays as it is, to load packages that are only ES modules.
    module: { type: 'commonjs', ignoreDynamic: true },
  });
