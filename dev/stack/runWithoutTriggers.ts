import { getStackAddress, LOOPBACK_HOST } from './environment';

const setTriggersEnabled = async (isEnabled: boolean): Promise<void> => {
    const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
    const response = await fetch(`http://${LOOPBACK_HOST}:${getStackAddress().ports.hub}/functions/${action}`, {
        method: 'PUT',
    });
    if (!response.ok) throw new Error(`${action} failed with status ${response.status}`);
};

/** Keeps bulk writes from firing one Firestore trigger each. */
export const runWithoutTriggers = async <Result>(run: () => Promise<Result>): Promise<Result> => {
    await setTriggersEnabled(false);
    try {
        return await run();
    } finally {
        await setTriggersEnabled(true);
    }
};
