module.exports = {
  // zustand's middleware uses import.meta, which the web bundle cannot hold.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
  // Jest runs CommonJS, where import() would reach for Node's module loader.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
