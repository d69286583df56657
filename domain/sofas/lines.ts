import type { ArmType, LineId, ModuleType, SofaDesign } from '../records/sofaConfig';

export type Part = { name: string; widthCm: number; depthCm: number; heightCm: number; seatCount: number };
export type Fabric = 'linen' | 'boucle' | 'velvet';
export type Finish = { id: string; name: string; fabric: Fabric; color: string };

export type SofaLine = {
    name: string;
    depthCm: number;
    /** The thickness of the backrest, without its cushion. */
    backCm: number;
    cornerRadiusCm: number;
    modules: Record<ModuleType, Part>;
    arms: Record<Exclude<ArmType, 'none'>, Part>;
    finishes: [Finish, ...Finish[]];
};

export const SOFA_LINES: Record<LineId, SofaLine> = {
    lineA: {
        name: 'Piano',
        depthCm: 102,
        backCm: 14,
        cornerRadiusCm: 6,
        modules: {
            narrowSeat: { name: 'Seat 75', widthCm: 75, depthCm: 102, heightCm: 78, seatCount: 1 },
            mediumSeat: { name: 'Seat 90', widthCm: 90, depthCm: 102, heightCm: 78, seatCount: 1 },
            wideSeat: { name: 'Seat 105', widthCm: 105, depthCm: 102, heightCm: 78, seatCount: 1 },
            corner: { name: 'Corner', widthCm: 102, depthCm: 102, heightCm: 78, seatCount: 1 },
            chaise: { name: 'Chaise', widthCm: 98, depthCm: 168, heightCm: 78, seatCount: 1 },
            ottoman: { name: 'Ottoman', widthCm: 75, depthCm: 88, heightCm: 42, seatCount: 0 },
        },
        arms: {
            wide: { name: 'Wide arm', widthCm: 20, depthCm: 102, heightCm: 60, seatCount: 0 },
            slim: { name: 'Slim arm', widthCm: 10, depthCm: 102, heightCm: 60, seatCount: 0 },
        },
        finishes: [
            { id: 'natural-linen', name: 'Natural linen', fabric: 'linen', color: '#DDD0B8' },
            { id: 'ivory-boucle', name: 'Ivory bouclé', fabric: 'boucle', color: '#EFE9DD' },
            { id: 'clay-linen', name: 'Clay linen', fabric: 'linen', color: '#C08E6F' },
            { id: 'slate-linen', name: 'Slate linen', fabric: 'linen', color: '#8593A0' },
            { id: 'olive-velvet', name: 'Olive velvet', fabric: 'velvet', color: '#7C7F4A' },
        ],
    },
    lineB: {
        name: 'Arco',
        depthCm: 94,
        backCm: 10,
        cornerRadiusCm: 16,
        modules: {
            narrowSeat: { name: 'Seat 70', widthCm: 70, depthCm: 94, heightCm: 72, seatCount: 1 },
            mediumSeat: { name: 'Seat 85', widthCm: 85, depthCm: 94, heightCm: 72, seatCount: 1 },
            wideSeat: { name: 'Seat 130', widthCm: 130, depthCm: 94, heightCm: 72, seatCount: 2 },
            corner: { name: 'Corner', widthCm: 94, depthCm: 94, heightCm: 72, seatCount: 1 },
            chaise: { name: 'Chaise', widthCm: 90, depthCm: 155, heightCm: 72, seatCount: 1 },
            ottoman: { name: 'Ottoman', widthCm: 70, depthCm: 84, heightCm: 40, seatCount: 0 },
        },
        arms: {
            wide: { name: 'Wide arm', widthCm: 26, depthCm: 94, heightCm: 58, seatCount: 0 },
            slim: { name: 'Slim arm', widthCm: 14, depthCm: 94, heightCm: 58, seatCount: 0 },
        },
        finishes: [
            { id: 'moss-velvet', name: 'Moss velvet', fabric: 'velvet', color: '#74823F' },
            { id: 'rust-velvet', name: 'Rust velvet', fabric: 'velvet', color: '#B4603A' },
            { id: 'ink-velvet', name: 'Ink velvet', fabric: 'velvet', color: '#52689A' },
            { id: 'chalk-boucle', name: 'Chalk bouclé', fabric: 'boucle', color: '#E8E4DC' },
        ],
    },
};

/** The line's first finish stands in for a `finish` that the line does not have. */
export const getFinish = ({ line, finish }: Pick<SofaDesign, 'line' | 'finish'>): Finish => {
    const { finishes } = SOFA_LINES[line];
    return finishes.find(({ id }) => id === finish) ?? finishes[0];
};
