const { transform } = require('sucrase');

module.exports = {
  entry: [
    'dev/index.js',
    'dev/*.config.js',
    'plugins/*.js',
    'test/**/*.{test,spec}{,.android,.ios}.js',
  ],
  // expo-font loads the bundled fonts through it.
  ignoreDependencies: ['expo-asset'],
  // knip cannot parse JSX in a .js file, and would pass over its exports without a word.
  compilers: {
    js: (source) => transform(source, { transforms: ['jsx'], disableESTransforms: true }).code,
  },
};
