import { createFakeDependencies } from '@/dev/functions/createFakeDependencies';
import { connectAdmin } from '@/dev/stack/connectAdmin';

/** The project that the app and the emulated functions use. Every test creates its own users and workspaces in it. */
export const appBackend = { ...connectAdmin(), ...createFakeDependencies() };

/** A project without triggers, for tests that call the server's handlers directly. */
export const handlerBackend = { ...connectAdmin('demo-lintel-handlers'), ...createFakeDependencies() };
