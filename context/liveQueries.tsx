import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useQueryClient } from '@tanstack/react-query';

import { createLiveQueryStore, type LiveQueryStore } from '@/api/live/createLiveQueryStore';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './services';

const [LiveQueryContext, useLiveQueryStore] = createRequiredContext<LiveQueryStore>('LiveQueryContext');

export { useLiveQueryStore };

/** Give it `key={userId}`: one store serves one user. */
export const LiveQueryProvider = ({ userId, children }: PropsWithChildren<{ userId: string }>): ReactNode => {
    const { deviceStorage, firebase } = useServices();
    const queryClient = useQueryClient();
    const [store] = useState(() =>
        createLiveQueryStore({ queryClient, deviceStorage, userId, firestore: firebase.firestore }),
    );

    useEffect(() => store.stopListeners, [store]);

    return <LiveQueryContext value={store}>{children}</LiveQueryContext>;
};
