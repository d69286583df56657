import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.resolve('app');

/** What Metro's `require.context('./app')` gives the app. */
export const routeContext = Object.assign((key) => jest.requireActual(path.join(ROUTE_DIRECTORY, key)), {
    id: ROUTE_DIRECTORY,
    resolve: (key) => key,
    keys: () =>
        readdirSync(ROUTE_DIRECTORY, { recursive: true })
            .filter((fileName) => /\.tsx?$/.test(fileName))
            .map((fileName) => `./${fileName}`),
});
