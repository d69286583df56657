import type { PageExit } from '@/services/types';

/** Must be created before the router mounts, so that its `popstate` listener runs ahead of the router's. */
export const createBrowserPageExit = (): PageExit => {
    let handleBack: (() => void) | null = null;
    window.addEventListener('popstate', (event) => {
        if (handleBack === null) return;
        event.stopImmediatePropagation();
        handleBack();
    });
    window.addEventListener('beforeunload', (event) => {
        if (handleBack !== null) event.preventDefault();
    });

    return {
        intercept: (onBack) => {
            const [state, url] = [history.state, location.href];
            handleBack = () => {
                // `popstate` cannot be canceled, so the entry that was left is added again.
                history.pushState(state, '', url);
                onBack();
            };
            return () => {
                handleBack = null;
            };
        },
    };
};
