import { compact } from 'es-toolkit';

import { findFinishItem } from '@/domain/catalog/catalogItems';
import { summarizeMoodboard } from '@/domain/keptItems';
import { getItemImage } from '@/domain/moodboards/items';

import { getCatalogQuery } from '../queries/catalogQueries';
import { getMoodboardQuery } from '../queries/moodboardQueries';
import { getProjectQuery } from '../queries/projectQueries';
import { listDisplayKeys, type KeptContent } from './keptContent';
import type { KeptItemScope } from './keptItemList';

/** Downloads a board, its project's record and the catalog that its items open. Resolves to null for a deleted board. */
export const downloadMoodboardRecords = async (
    { download, load, workspaceId }: KeptItemScope,
    moodboardId: string,
): Promise<KeptContent | null> => {
    const [moodboard] = await download(getMoodboardQuery(workspaceId, moodboardId));
    if (moodboard === undefined) return null;

    const { items, projectId } = moodboard;
    if (projectId !== null) await download(getProjectQuery({ workspaceId, projectId }));
    const catalog = await load(getCatalogQuery());
    const linkedIds = new Set(items.map(({ ref }) => ref));
    const linkedItems = catalog.filter(({ id }) => linkedIds.has(id));
    const finishItems = linkedItems.flatMap(({ finishes }) => finishes.map((name) => findFinishItem(catalog, name)));

    return {
        ...summarizeMoodboard(moodboard),
        requiredKeys: listDisplayKeys(items.map(getItemImage)),
        optionalKeys: listDisplayKeys(compact([...linkedItems, ...finishItems]).flatMap((item) => item.images)),
    };
};
