// babel-jest with a cheaper cache key. Its own key loads Babel's configuration once per module,
// which costs more than running the cached module, and holds the checkout's path.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const root = path.resolve(__dirname, '../..');
const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const toolchain = hash(
  readFileSync(__filename),
  readFileSync(path.join(root, 'babel.config.js')),
  ...['@babel/core', 'babel-jest', 'babel-preset-expo'].map(
    (name) => require(`${name}/package.json`).version,
  ),
);

/** Babel writes the platform only into files that ask for it. Both presets share the others. */
const NAMES_PLATFORM = /Platform|EXPO_OS|codegenNative/;

/** As in the app's bundles, a module of ours loads another when it first uses it. */
const lazyImports = {
  include: path.join(root, 'src'),
  exclude: /\.test\.tsx?$/,
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
};

exports.createTransformer = ({ platform }) => {
  let babel;
  return {
    getCacheKey: (text, file, { instrument }) =>
      hash(
        toolchain,
        NAMES_PLATFORM.test(text) && platform,
        instrument,
        path.relative(root, file),
        text,
      ),
    process(text, file, options) {
      babel ??= require('babel-jest').createTransformer({
        caller: { name: 'metro', bundler: 'jest', platform },
        // Metro handles import() itself, and Jest cannot.
        plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
        overrides: [lazyImports],
      });
      return babel.process(text, file, options);
    },
  };
};
