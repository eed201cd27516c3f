module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  overrides: [
    {
      // A deferred screen's modules run when it is first opened, not when their chunk arrives.
      test: (file = '') => /screens[\\/]deferred\.ts$/.test(file),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
};
