import type { BuildOptions } from 'esbuild';

/** A deploy uploads only the functions directory, so `domain/` and the pure JavaScript libraries are bundled in. */
export const getFunctionsBuildOptions = (entryPath: string, outputPath: string): BuildOptions => ({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: ['@expo-google-fonts/dela-gothic-one', 'firebase-admin', 'firebase-functions', 'sharp'],
});
