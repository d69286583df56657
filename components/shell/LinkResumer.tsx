import { useEffect, useRef } from 'react';

import { usePathname, useRouter } from 'expo-router';

import { useAuth } from '@/context/auth';

const ENTRY_PATHS = ['/', '/sign-in', '/create-account', '/reset-password'];

/** When the app was opened on a link while signed out, opens that link after sign-in. */
const LinkResumer = (): null => {
    const router = useRouter();
    const pathname = usePathname();
    const { userId } = useAuth();
    const pendingPathRef = useRef(userId === null && !ENTRY_PATHS.includes(pathname) ? pathname : null);

    useEffect(() => {
        if (!userId || pendingPathRef.current === null) return;
        router.replace(pendingPathRef.current, { withAnchor: true });
        pendingPathRef.current = null;
    }, [userId, router]);

    return null;
};

export default LinkResumer;
