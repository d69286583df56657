import type { UnitSystem } from '../../records/user';
import { METERS_PER_INCH } from '../../units';

const POINTS_PER_METER = 72 / METERS_PER_INCH;
const METERS_PER_FOOT = 12 * METERS_PER_INCH;

const STANDARD_RATIOS = {
    metric: [20, 25, 50, 75, 100, 125, 150, 200, 250, 500],
    imperial: [16, 24, 32, 48, 64, 96, 128, 192, 384],
};

/** `scale` is in points per meter, and `barLengthM` is the round length that the scale bar shows. */
type PrintScale = { ratio: number; scale: number; barLengthM: number };

/** The largest standard scale that is at most `maxScale` points per meter. */
export const choosePrintScale = (maxScale: number, unitSystem: UnitSystem): PrintScale => {
    const minRatio = POINTS_PER_METER / maxScale;
    const ratio = STANDARD_RATIOS[unitSystem].find((value) => value >= minRatio) ?? Math.ceil(minRatio / 500) * 500;
    const barLengthM = unitSystem === 'metric' ? ratio / 25 : (ratio / 8) * METERS_PER_FOOT;
    return { ratio, scale: POINTS_PER_METER / ratio, barLengthM };
};
