const { createHash } = require('node:crypto');

const { transformSync } = require('esbuild');

module.exports = {
    getCacheKey: (source, fileName) => createHash('sha256').update(fileName).update(source).digest('hex'),
    process: (source, fileName) =>
        transformSync(source, {
            loader: fileName.endsWith('x') ? 'tsx' : 'ts',
            format: 'cjs',
            target: 'node20',
            supported: { 'dynamic-import': false },
            sourcemap: true,
            sourcefile: fileName,
        }),
};
