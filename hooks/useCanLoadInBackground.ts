import { useEffect, useState } from 'react';

const BACKGROUND_LOAD_DELAY_MS = 3000;

/** Turns true shortly after mounting, so that a background load does not compete with the first page and its images. */
export const useCanLoadInBackground = (): boolean => {
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setHasDelayElapsed(true), BACKGROUND_LOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);
    return hasDelayElapsed;
};
