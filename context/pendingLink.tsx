import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { router, usePathname } from 'expo-router';

import { useAuth } from './auth';
import { createRequiredContext } from './createRequiredContext';

const ENTRY_PATHS = ['/', '/sign-in', '/create-account', '/reset-password'];

type PendingLink = { path: string | null; clearPath: () => void };

const [PendingLinkContext, usePendingLink] = createRequiredContext<PendingLink>('PendingLinkContext');

/** Remembers the link that the app was opened on while signed out. Mount it together with the root navigator. */
export const PendingLinkProvider = ({ children }: PropsWithChildren): ReactNode => {
    const pathname = usePathname();
    const { userId } = useAuth();
    const [path, setPath] = useState(userId === null && !ENTRY_PATHS.includes(pathname) ? pathname : null);
    const pendingLink = useMemo(() => ({ path, clearPath: () => setPath(null) }), [path]);
    return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
};

/** Opens that link once. Call it where the workspace's navigator has mounted. */
export const useOpenPendingLink = (): void => {
    const { path, clearPath } = usePendingLink();
    useEffect(() => {
        if (path === null) return;
        clearPath();
        router.navigate(path);
    }, [path, clearPath]);
};
