import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useQueryClient } from '@tanstack/react-query';

import { subscribeToSignedInUser } from '@/api/queries/signedInUser';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './services';

type Auth = {
    /** Undefined until it is known whether anyone is signed in. */
    userId: string | null | undefined;
    /** The name typed when creating the account. The profile is created before Firebase has stored that name. */
    newAccountName: string | null;
    setNewAccountName: (name: string | null) => void;
};

const [AuthContext, useAuth] = createRequiredContext<Auth>('AuthContext');

export { useAuth };

export const AuthProvider = ({ children }: PropsWithChildren): ReactNode => {
    const services = useServices();
    const queryClient = useQueryClient();
    const [userId, setUserId] = useState<string | null>();
    const [newAccountName, setNewAccountName] = useState<string | null>(null);

    // A layout effect, so that the device's files are read while the first frame is drawn.
    useLayoutEffect(
        () =>
            subscribeToSignedInUser(services, queryClient, (signedInUserId) => {
                setUserId(signedInUserId);
                if (signedInUserId === null) setNewAccountName(null);
            }),
        [services, queryClient],
    );

    // Here and not in the signed-in layout, which the router also remounts for a browser's Back after a reload.
    useEffect(() => {
        if (userId) return () => queryClient.removeQueries({ queryKey: [userId] });
    }, [userId, queryClient]);

    const auth = useMemo(() => ({ userId, newAccountName, setNewAccountName }), [userId, newAccountName]);
    return <AuthContext value={auth}>{children}</AuthContext>;
};
