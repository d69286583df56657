import { difference, kebabCase } from 'es-toolkit';

import { routeContext } from '../support/native/routeContext';
import { ROUTE_VISITS } from '../support/native/routeVisits';

/** The routes outside `app/(app)/`, which `scenes/auth.ts` captures. */
const PUBLIC_ROUTE_FILES = ['sign-in', 'create-account', 'reset-password', '+not-found'];

/** On a phone these redirect, or show the refusal that the scene `studio-link` captures. */
const TABLET_ROUTE_FILES = [
    '(tabs)/studio',
    'studio/[assetId]',
    'projects/[projectId]/new-sofa',
    'projects/[projectId]/video-maker',
];

/** "tabs-catalog", "catalog", "projects-tab-scans". */
const getVisitName = ({ file, query = '' }) =>
    kebabCase(`${file.replace(/\[\w+\]/, '')} ${query}`.match(/\w+/g).join(' '));

/** The entries of `ROUTE_VISITS` that exist on `deviceClass`, each with a `name` for its pictures. */
export const listVisits = (deviceClass) =>
    ROUTE_VISITS.filter(({ file }) => deviceClass !== 'phone' || !TABLET_ROUTE_FILES.includes(file)).map((visit) => ({
        ...visit,
        name: getVisitName(visit),
    }));

export const assertEveryRouteIsListed = () => {
    const routeFiles = routeContext
        .keys()
        .filter((key) => !/_layout|\+native-intent/.test(key))
        .map((key) => key.replace(/^\.\/(\(app\)\/)?|\.tsx$/g, ''));
    const missingFiles = difference(routeFiles, [...PUBLIC_ROUTE_FILES, ...ROUTE_VISITS.map(({ file }) => file)]);
    if (missingFiles.length > 0)
        throw new Error(`ROUTE_VISITS has no entry for app/ routes: ${missingFiles.join(', ')}`);
};
