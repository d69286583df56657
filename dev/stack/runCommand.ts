type Cleanup = () => Promise<void>;

export type AddCleanup = (cleanup: Cleanup) => void;

/**
 * Runs a command that starts servers, and exits with the code it returns. Its cleanups run in reverse order when it
 * ends, fails or is interrupted. A failure is printed as one line.
 */
export const runCommand = async (run: (addCleanup: AddCleanup) => Promise<number>): Promise<void> => {
    const cleanups: Cleanup[] = [];
    const interruption = new Promise<number>((resolve) => {
        ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve(130)));
    });

    const exitCode = await Promise.race([run((cleanup) => cleanups.unshift(cleanup)), interruption]).catch(
        (error: Error) => {
            console.error(error.message);
            return 1;
        },
    );
    for (const cleanup of cleanups) await cleanup();
    process.exit(exitCode);
};
