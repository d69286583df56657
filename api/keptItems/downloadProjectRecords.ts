import { compact } from 'es-toolkit';

import { assetKindSchema } from '@/domain/records/asset';

import { getClientsQuery } from '../queries/clientQueries';
import { getProjectJobRequestsQuery, getProjectJobsQuery } from '../queries/jobQueries';
import { getAssetsQuery, getProjectQuery, getVersionsQuery } from '../queries/projectQueries';
import { getScansQuery } from '../queries/scanQueries';
import { getShopLookResultsQuery } from '../queries/shopLookQueries';
import { getSofasQuery } from '../queries/sofaQueries';
import { getMembersQuery } from '../queries/workspaceQueries';
import { listDisplayKeys, type KeptContent } from './keptContent';
import type { KeptItemScope } from './keptItemList';

/** Downloads every list of a project, from which its details open too. Resolves to null for a deleted project. */
export const downloadProjectRecords = async (
    { download, load, workspaceId }: KeptItemScope,
    projectId: string,
): Promise<KeptContent | null> => {
    const projectScope = { workspaceId, projectId };
    const [project] = await download(getProjectQuery(projectScope));
    if (project === undefined) return null;

    const [assetLists, versions, scans, requests, savedLooks] = await Promise.all([
        Promise.all(assetKindSchema.options.map((kind) => download(getAssetsQuery(projectScope, kind)))),
        download(getVersionsQuery(projectScope)),
        download(getScansQuery(projectScope)),
        download(getProjectJobRequestsQuery(projectScope)),
        download(getShopLookResultsQuery(workspaceId, projectId)),
        download(getProjectJobsQuery(projectScope)),
        download(getSofasQuery(projectScope)),
        load(getClientsQuery(workspaceId)),
        load(getMembersQuery(workspaceId)),
    ]);
    const assets = assetLists.flat();
    const versionImages = versions.flatMap(({ image, sourceImage }) => [image, sourceImage]);

    return {
        name: project.name,
        cover: project.cover,
        requiredKeys: [
            ...listDisplayKeys([project.cover, ...assets, ...versionImages]),
            ...assets.map(({ storageKey }) => storageKey),
            ...compact(scans.map(({ modelKey }) => modelKey)),
        ],
        optionalKeys: listDisplayKeys([
            ...requests.flatMap(({ references }) => references.map(({ image }) => image)),
            ...savedLooks.flatMap((look) => [look.image, ...look.items.map(({ image }) => image)]),
        ]),
    };
};
