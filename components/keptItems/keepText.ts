import type { KeepState, KeptItem } from '@/domain/keptItems';
import { formatByteSize, formatCount, joinDetails } from '@/util/text';

export const KEPT_ITEM_TYPE_NAMES = { projects: 'Project', moodboards: 'Moodboard' };

export const describeKeepState = (state: KeepState): string => {
    switch (state.status) {
        case 'notKept':
            return 'Not downloaded';
        case 'downloading':
            return joinDetails('Downloading', `${Math.floor(state.fraction * 100)}%`);
        case 'paused':
            return "Paused until you're online";
        case 'failed':
            return 'Download unfinished';
        case 'kept':
            return joinDetails('Ready offline', state.byteSize > 0 && formatByteSize(state.byteSize));
    }
};

/** "2 projects", "1 moodboard", or "3 items" for a mix. */
export const countKeptItems = (items: KeptItem[]): string => {
    const [typeName = 'item', otherTypeName] = new Set(items.map((item) => KEPT_ITEM_TYPE_NAMES[item.collectionName]));
    return formatCount(items.length, otherTypeName === undefined ? typeName.toLowerCase() : 'item');
};
