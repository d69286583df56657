export type { LiveRecord } from '@/api/live/recordQuery';

export type QueryResult<Data> = {
    /** Undefined while nothing is known, from the device or the server. */
    data: Data | undefined;
    error: Error | null;
    /** True while the device's files are being read, so it is too early to say that the device has no copy. */
    isReadingDevice?: boolean;
    refresh: () => Promise<void>;
};

export type PagedResult<Item> = QueryResult<Item[]> & { hasMore: boolean; loadMore: () => void };
