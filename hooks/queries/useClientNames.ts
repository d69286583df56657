import { useMemo } from 'react';

import { useClientsQuery } from './useClientsQuery';

/** Client names by id. Looking up a null `clientId` gives undefined. */
export const useClientNames = (): ReadonlyMap<string | null, string> => {
    const clients = useClientsQuery().data;
    return useMemo(() => new Map(clients?.map(({ id, name }) => [id, name])), [clients]);
};
