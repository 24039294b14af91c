// babel-jest with a cheaper cache key. Its own key loads Babel's configuration once per module,
// which costs more than running the cached module, and holds the checkout's path.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const root = path.resolve(__dirname, '../..');
const dependencies = path.join(root, 'node_modules');
const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const toolchain = hash(
  readFileSync(__filename),
  readFileSync(path.join(root, 'babel.config.js')),
  ...['@babel/core', 'babel-jest', 'babel-preset-expo'].map(
    (name) => require(`${name}/package.json`).version,
  ),
);

exports.createTransformer = ({ platform }) => {
  let babel;
  return {
    getCacheKey: (text, file, { instrument }) =>
      hash(toolchain, platform, instrument, file.replace(dependencies, ''), text),
    process(text, file, options) {
      babel ??= require('babel-jest').createTransformer({
        caller: { name: 'metro', bundler: 'jest', platform },
        // Metro handles import() itself, and Jest cannot.
        plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
      });
      return babel.process(text, file, options);
    },
  };
};
