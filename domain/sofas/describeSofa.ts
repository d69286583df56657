import { sumBy, uniq } from 'es-toolkit';

import type { SofaDesign } from '../records/sofaConfig';
import type { UnitSystem } from '../records/user';
import { formatDimensions } from '../units';
import { layOutSofa } from './layOutSofa';
import { getFinish, SOFA_LINES, type Part } from './lines';

type PartRow = Part & { quantity: number };

/** Each distinct part with its quantity: modules in the order of the sofa, then arms. */
export const listParts = (design: SofaDesign): PartRow[] => {
    const { pieces } = layOutSofa(design);
    const parts = [...pieces.filter(({ type }) => type !== 'arm'), ...pieces].map(({ part }) => part);
    return uniq(parts).map((part) => ({ ...part, quantity: pieces.filter((piece) => piece.part === part).length }));
};

const countSeats = ({ line, modules }: SofaDesign): number =>
    sumBy(modules, (type) => SOFA_LINES[line].modules[type].seatCount);

const describeShape = ({ modules }: SofaDesign): string => {
    const cornerCount = modules.slice(1, -1).filter((type) => type === 'corner').length;
    if (cornerCount > 0) return cornerCount === 1 ? 'L-shape' : 'U-shape';
    if (modules.length === 1) return 'single module';
    if (modules[0] === 'chaise') return modules.at(-1) === 'chaise' ? 'chaise at each end' : 'chaise on the left';
    return modules.at(-1) === 'chaise' ? 'chaise on the right' : 'straight';
};

/** "3 seats · chaise on the right". */
export const describeSeating = (design: SofaDesign): string => {
    const seatCount = countSeats(design);
    return `${seatCount} ${seatCount === 1 ? 'seat' : 'seats'} · ${describeShape(design)}`;
};

/** "Piano · Natural linen". */
export const describeModel = (design: SofaDesign): string =>
    `${SOFA_LINES[design.line].name} · ${getFinish(design).name}`;

/** "318 × 168 cm". */
export const formatSofaSize = (design: SofaDesign, unitSystem: UnitSystem): string => {
    const { widthCm, depthCm } = layOutSofa(design);
    return formatDimensions([widthCm, depthCm], unitSystem);
};
