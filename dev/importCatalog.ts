import { runImportCommand } from '@/scripts/catalog/runImportCommand';

import { createFakeDependencies } from './functions/createFakeDependencies';
import { connectAdmin } from './stack/connectAdmin';

void runImportCommand(() => ({ ...connectAdmin(), ...createFakeDependencies() }));
