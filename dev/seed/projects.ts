import { SEED_ACCOUNTS, type SeedAccount } from './accounts';

export type SeedVersion = { fileName: string; author: SeedAccount; note: string; prompt: string; hoursAgo: number };

export type SeedProject = {
    id: string;
    name: string;
    owner: SeedAccount;
    client: { id: string; name: string; contact: string; notes: string };
    photoFileName: string;
    daysAgo: number;
    versions: SeedVersion[];
};

const { admin, designer } = SEED_ACCOUNTS;

export const SEED_PROJECTS: SeedProject[] = [
    {
        id: 'canal-street-loft',
        name: 'Canal Street Loft',
        owner: admin,
        client: {
            id: 'okafor-family',
            name: 'Okafor family',
            contact: 'ada.okafor@example.com',
            notes: 'Two children and a dog. The windows and beams are listed and must stay as they are.',
        },
        photoFileName: 'rooms/loft-site.jpg',
        daysAgo: 12,
        versions: [
            {
                fileName: 'rooms/loft-proposal-2.jpg',
                author: designer,
                note: 'Evening, moss velvet',
                prompt: 'A curved sofa in moss velvet, warm lamps at dusk. Keep the brick and the windows.',
                hoursAgo: 26,
            },
            {
                fileName: 'rooms/loft-proposal-1.jpg',
                author: admin,
                note: 'Warm minimal',
                prompt: 'Linen sofa, two leather chairs, oak floor, limewash walls. Keep the windows.',
                hoursAgo: 1,
            },
        ],
    },
    {
        id: 'alder-road-kitchen',
        name: 'Alder Road Kitchen',
        owner: admin,
        client: {
            id: 'hanna-lind',
            name: 'Hanna Lind',
            contact: 'hanna.lind@example.com',
            notes: 'Cooks for ten on Sundays. Prefers calls after 17:00.',
        },
        photoFileName: 'rooms/kitchen-site.jpg',
        daysAgo: 20,
        versions: [
            {
                fileName: 'rooms/kitchen-proposal-2.jpg',
                author: admin,
                note: 'Walnut and terracotta',
                prompt: 'Walnut fronts, terracotta zellige, a travertine island with three stools.',
                hoursAgo: 150,
            },
            {
                fileName: 'rooms/kitchen-proposal-1.jpg',
                author: admin,
                note: 'Sage and marble',
                prompt: 'Sage fluted island with a marble top, oak tall units, brass pendants.',
                hoursAgo: 28,
            },
        ],
    },
    {
        id: 'casa-arco',
        name: 'Casa Arco',
        owner: designer,
        client: {
            id: 'ferrer-and-sons',
            name: 'Ferrer & Sons',
            contact: 'office@example.com',
            notes: 'Family firm. Decisions go through Lucía.',
        },
        photoFileName: 'rooms/dining-site.jpg',
        daysAgo: 25,
        versions: [
            {
                fileName: 'rooms/dining-proposal-1.jpg',
                author: designer,
                note: 'Plaster arches',
                prompt: 'Clay plaster, arched niches, an oval walnut table under a paper pendant.',
                hoursAgo: 100,
            },
        ],
    },
    {
        id: 'cafe-ombra',
        name: 'Café Ombra',
        owner: admin,
        client: {
            id: 'ombra-coffee',
            name: 'Ombra Coffee',
            contact: 'hello@example.com',
            notes: 'Opening in spring. A second site is likely.',
        },
        photoFileName: 'rooms/cafe-site.jpg',
        daysAgo: 30,
        versions: [
            {
                fileName: 'rooms/cafe-proposal-1.jpg',
                author: admin,
                note: 'Zellige and terrazzo',
                prompt: 'Green zellige to dado height, a leather banquette, terrazzo floor, fluted oak counter.',
                hoursAgo: 200,
            },
        ],
    },
    {
        id: 'hillside-bedroom',
        name: 'Hillside Bedroom',
        owner: designer,
        client: { id: 'jun-sato', name: 'Jun Sato', contact: 'jun.sato@example.com', notes: '' },
        photoFileName: 'rooms/bedroom-site.jpg',
        daysAgo: 40,
        versions: [
            {
                fileName: 'rooms/bedroom-proposal-1.jpg',
                author: designer,
                note: 'Slatted oak',
                prompt: 'Slatted oak headboard wall, linen bed, globe wall lights, a bouclé bench.',
                hoursAgo: 550,
            },
        ],
    },
];
