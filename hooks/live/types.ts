export type { LiveRecord } from '@/api/live/recordQuery';

export type QueryResult<Data> = {
    /** Undefined while nothing is known, from the device or the server. */
    data: Data | undefined;
    error: Error | null;
    refresh: () => Promise<void>;
};

export type PagedResult<Item> = QueryResult<Item[]> & { hasMore: boolean; loadMore: () => void };
