import { addDays } from 'date-fns/addDays';
import { kebabCase } from 'es-toolkit';

import type { Stage } from '@/domain/records/opportunity';
import { formatIsoDate } from '@/util/dates';

import { SEED_ACCOUNTS, SEED_WORKSPACE_ID, type SeedAccount } from './accounts';
import { getTimeDaysAgo, saveRecords, type SeedContext } from './seedContext';

type SeedOpportunity = {
    title: string;
    clientId: string;
    stage: Stage;
    euros: number;
    owner?: SeedAccount;
    followUpInDays?: number;
    projectId?: string;
};

const { admin, designer } = SEED_ACCOUNTS;

const OPPORTUNITIES: SeedOpportunity[] = [
    { title: 'Garden studio', clientId: 'hanna-lind', stage: 'lead', euros: 18_000, followUpInDays: -3 },
    {
        title: 'Attic conversion',
        clientId: 'jun-sato',
        stage: 'lead',
        euros: 14_500,
        followUpInDays: 4,
        owner: designer,
    },
    { title: 'Roof terrace', clientId: 'okafor-family', stage: 'lead', euros: 9000 },
    { title: 'Second café', clientId: 'ombra-coffee', stage: 'proposal', euros: 52_000, followUpInDays: 2 },
    {
        title: 'Guest wing',
        clientId: 'ferrer-and-sons',
        stage: 'proposal',
        euros: 34_000,
        followUpInDays: 11,
        owner: designer,
    },
    {
        title: 'Canal Street Loft',
        clientId: 'okafor-family',
        stage: 'won',
        euros: 64_000,
        projectId: 'canal-street-loft',
    },
    {
        title: 'Alder Road Kitchen',
        clientId: 'hanna-lind',
        stage: 'won',
        euros: 28_500,
        projectId: 'alder-road-kitchen',
    },
    { title: 'Roastery counter', clientId: 'ombra-coffee', stage: 'won', euros: 7400 },
];

export const seedOpportunities = (context: SeedContext): Promise<void> =>
    saveRecords(
        context,
        'opportunities',
        OPPORTUNITIES.map(({ euros, owner = admin, followUpInDays, projectId = null, ...fields }, index) => ({
            ...fields,
            id: kebabCase(fields.title.replace('é', 'e')),
            workspaceId: SEED_WORKSPACE_ID,
            ownerId: owner.userId,
            projectId,
            valueMinorUnits: euros * 100,
            followUpDate: followUpInDays === undefined ? null : formatIsoDate(addDays(new Date(), followUpInDays)),
            createdAt: getTimeDaysAgo(30),
            updatedAt: getTimeDaysAgo(index + 1),
        })),
    );
