import type { UnitSystem } from './records/user';

export const METERS_PER_INCH = 0.0254;
export const SQUARE_METERS_PER_SQUARE_FOOT = 0.09290304;
const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

const formatInches = (quarterCount: number): string =>
    `${Math.floor(quarterCount / 4)}${QUARTER_GLYPHS[quarterCount % 4]}″`;

const countQuarterInches = (lengthM: number): number => Math.round((lengthM / METERS_PER_INCH) * 4);

/** A room-sized length: "5.40 m", or "17′ 8½″" to the nearest quarter inch. */
export const formatLength = (lengthM: number, unitSystem: UnitSystem): string => {
    if (unitSystem === 'metric') return `${lengthM.toFixed(2)} m`;
    const quarterCount = countQuarterInches(lengthM);
    const feet = Math.floor(quarterCount / 48);
    return feet === 0 ? formatInches(quarterCount) : `${feet}′ ${formatInches(quarterCount % 48)}`;
};

export const formatArea = (areaM2: number, unitSystem: UnitSystem): string =>
    unitSystem === 'metric' ? `${areaM2.toFixed(1)} m²` : `${Math.round(areaM2 / SQUARE_METERS_PER_SQUARE_FOOT)} ft²`;

/** Furniture sizes: "250 × 105 × 74 cm", or "98½″ × 41¼″ × 29¼″". One value gives "250 cm". */
export const formatDimensions = (valuesCm: number[], unitSystem: UnitSystem): string =>
    unitSystem === 'metric'
        ? `${valuesCm.map((valueCm) => Number(valueCm.toFixed(1))).join(' × ')} cm`
        : valuesCm.map((valueCm) => formatInches(countQuarterInches(valueCm / 100))).join(' × ');
