import { useEffect } from 'react';

import { announce } from '@/util/announce';

/** Has the screen reader speak `text` when it appears or changes. On a device, `role="alert"` announces nothing. */
export const useAnnouncement = (text: string | null | undefined): void => {
    useEffect(() => {
        if (text) announce(text);
    }, [text]);
};
