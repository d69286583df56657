import { seedEmulators } from '@/dev/seed/seedEmulators';
import { runCommand } from '@/dev/stack/runCommand';
import { servePreview } from '@/dev/stack/servePreview';
import { startBackend } from '@/dev/stack/startBackend';

process.env.LINTEL_PORT_OFFSET ??= '42';

void runCommand(async (addCleanup) => {
    await startBackend(addCleanup);
    await Promise.all([seedEmulators(), servePreview(addCleanup)]);
    // Imported after the port offset is set, because the fixtures connect to the emulators when they load.
    const { captureScenes } = await import('./captureScenes');
    return captureScenes();
});
