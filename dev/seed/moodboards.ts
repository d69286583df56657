import type { SlideLayout } from '@/domain/records/moodboard';

import { SEED_ACCOUNTS, type SeedAccount } from './accounts';

/** `name` is a file name in dev/seed/media without its extension. For a material or product it is the catalog id too. */
export type SeedPicture = [name: string, label: string, columnSpan?: number, rowSpan?: number];

export type SeedMoodboard = {
    id: string;
    title: string;
    projectId: string;
    owner: SeedAccount;
    hoursAgo: number;
    mainImage: SeedPicture;
    materials: SeedPicture[];
    images: SeedPicture[];
    colors: [code: string, label: string][];
    products: SeedPicture[];
    /** A color's item id is its lowercase label; any other item's is its `name`. */
    slides: [layout: SlideLayout, title: string, caption: string, itemIds: string[]][];
};

export const SEED_MOODBOARDS: SeedMoodboard[] = [
    {
        id: 'warm-minimal',
        title: 'Warm minimal',
        projectId: 'canal-street-loft',
        owner: SEED_ACCOUNTS.admin,
        hoursAgo: 3,
        mainImage: ['loft-proposal-1', '', 3, 2],
        materials: [
            ['travertine', 'Travertine'],
            ['oak', 'Oak'],
            ['linen', 'Linen'],
        ],
        images: [
            ['loft-proposal-2', 'At dusk', 2, 1],
            ['loft-site', 'Today'],
        ],
        colors: [
            ['#E8DFD0', 'Chalk'],
            ['#A8552F', 'Rust'],
            ['#6B7040', 'Olive'],
            ['#C9A777', 'Honey'],
        ],
        products: [
            ['lounge-chair', 'Brevik lounge chair'],
            ['coffee-table', 'Ciotto coffee table'],
            ['sofa-linen', 'Tavrin sofa'],
            ['pendant-paper', 'Nuvel pendant'],
        ],
        slides: [
            ['title', 'Warm minimal', 'Canal Street Loft, living room', ['loft-proposal-1']],
            ['pair', 'From shell to home', 'The brick and the windows stay.', ['loft-site', 'loft-proposal-2']],
            ['image', '', '', ['loft-proposal-1']],
            ['grid', 'Materials', 'Pale, matte and made to age.', ['travertine', 'oak', 'linen']],
            ['palette', 'Colors', '', ['chalk', 'honey', 'rust', 'olive']],
            ['products', 'Key pieces', '', ['lounge-chair', 'coffee-table', 'sofa-linen', 'pendant-paper']],
        ],
    },
    {
        id: 'ombra-palette',
        title: 'Ombra palette',
        projectId: 'cafe-ombra',
        owner: SEED_ACCOUNTS.admin,
        hoursAgo: 50,
        mainImage: ['cafe-proposal-1', '', 2, 2],
        materials: [
            ['zellige', 'Zellige'],
            ['terrazzo', 'Terrazzo'],
            ['oak', 'Oak', 2, 1],
            ['brushed-brass', 'Brass'],
        ],
        images: [],
        colors: [
            ['#2F5D46', 'Bottle'],
            ['#B5522D', 'Terracotta'],
            ['#E9E2D4', 'Milk'],
        ],
        products: [
            ['dining-chair', 'Ansel chair'],
            ['counter-stool', 'Tolli stool'],
            ['pendant-brass', 'Calotte pendant'],
        ],
        slides: [
            ['title', 'Ombra palette', 'Café Ombra, opening in spring', ['zellige']],
            ['image', 'The counter', 'Fluted oak against green zellige.', ['cafe-proposal-1']],
            ['grid', 'Surfaces', '', ['zellige', 'terrazzo', 'oak', 'brushed-brass']],
            ['palette', 'Colors', '', ['bottle', 'terracotta', 'milk']],
            ['products', 'Seating and light', '', ['dining-chair', 'counter-stool', 'pendant-brass']],
        ],
    },
    {
        id: 'quiet-nights',
        title: 'Quiet nights',
        projectId: 'hillside-bedroom',
        owner: SEED_ACCOUNTS.designer,
        hoursAgo: 300,
        mainImage: ['bedroom-proposal-1', '', 3, 2],
        materials: [
            ['walnut', 'Walnut'],
            ['boucle', 'Bouclé'],
            ['limewash', 'Limewash'],
        ],
        images: [],
        colors: [
            ['#D9CBB5', 'Sand'],
            ['#8A6A4B', 'Bark'],
            ['#3C3A36', 'Charcoal'],
        ],
        products: [
            ['bed', 'Sovra bed'],
            ['armchair-boucle', 'Pellu armchair'],
        ],
        slides: [
            ['title', 'Quiet nights', 'Hillside Bedroom', ['bedroom-proposal-1']],
            ['palette', 'Tones and textures', '', ['sand', 'bark', 'charcoal', 'walnut', 'boucle', 'limewash']],
            ['products', 'Furniture', '', ['bed', 'armchair-boucle']],
        ],
    },
];
