import { useMemo } from 'react';

import { useClientsQuery } from './useClientsQuery';

/** Client names by id, from the list of all clients. Looking up a null `clientId` gives undefined. */
export const useClientNames = ({ isEnabled = true } = {}): ReadonlyMap<string | null, string> => {
    const clients = useClientsQuery({ isEnabled }).data;
    return useMemo(() => new Map(clients?.map(({ id, name }) => [id, name])), [clients]);
};
