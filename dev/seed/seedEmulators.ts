import { createFakeDependencies } from '../functions/createFakeDependencies';
import { connectAdmin } from '../stack/connectAdmin';
import { runWithoutTriggers } from '../stack/runWithoutTriggers';
import { seedCatalog } from './seedCatalog';
import { seedJobs } from './seedJobs';
import { seedMoodboards } from './seedMoodboards';
import { seedOpportunities } from './seedOpportunities';
import { seedProjects } from './seedProjects';
import { seedScans } from './seedScans';
import { seedSecondWorkspace } from './seedSecondWorkspace';
import { seedShopTheLook } from './seedShopTheLook';
import { seedSofas } from './seedSofas';
import { seedTeam } from './seedTeam';
import { seedTeamActivity } from './seedTeamActivity';

export const seedEmulators = (): Promise<void> =>
    runWithoutTriggers(async () => {
        const context = { ...connectAdmin(), ...createFakeDependencies() };
        await seedTeam(context);
        await seedCatalog(context);
        await seedProjects(context);
        await seedJobs(context);
        await seedOpportunities(context);
        await seedScans(context);
        await seedSofas(context);
        await seedMoodboards(context);
        await seedSecondWorkspace(context);
        await seedShopTheLook(context);
        await seedTeamActivity(context);
    });
