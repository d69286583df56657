const path = require('node:path');

// A function and not a pattern, since Metro also loads this file without a file name.
const isComponentFile = (fileName) => fileName?.startsWith(path.join(__dirname, 'components')) ?? false;

module.exports = {
    presets: ['babel-preset-expo'],
    // Metro handles a component's import() itself. Jest can run it only as a require().
    overrides: [{ test: isComponentFile, env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } } }],
};
