module.exports = (api) => {
  const isTest = api.env('test');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Metro handles `import()` itself, and Jest does not.
    plugins: isTest ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
