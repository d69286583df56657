import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

export const TAB_IDLE_TIMEOUT_MS = 30_000;

const IdleTabContext = createContext(false);

/** True in a tab that has not been selected for `TAB_IDLE_TIMEOUT_MS`. It keeps its state, but can release its views. */
export const useIsTabIdle = (): boolean => use(IdleTabContext);

export const IdleTabProvider = ({ isSelected, children }: PropsWithChildren<{ isSelected: boolean }>): ReactNode => {
    const [hasTimedOut, setHasTimedOut] = useState(false);

    useEffect(() => {
        if (isSelected) return;
        const timer = setTimeout(() => setHasTimedOut(true), TAB_IDLE_TIMEOUT_MS);
        return () => {
            clearTimeout(timer);
            setHasTimedOut(false);
        };
    }, [isSelected]);

    return <IdleTabContext value={hasTimedOut && !isSelected}>{children}</IdleTabContext>;
};
