module.exports = {
    presets: ['babel-preset-expo'],
    // Metro handles a component's import() itself. Jest can run it only as a require().
    overrides: [{ test: './components', env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } } }],
};
