import { round } from 'es-toolkit';
import Papa from 'papaparse';

import { METERS_PER_INCH, SQUARE_METERS_PER_SQUARE_FOOT } from '../../units';
import { listMeasurementRows } from './measurementRows';
import type { ScanExport } from './scanExport';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's default pattern misses a formula that is followed by a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const UNITS = {
    metric: { length: 'm', lengthM: 1, area: 'm²', areaM2: 1 },
    imperial: { length: 'in', lengthM: METERS_PER_INCH, area: 'ft²', areaM2: SQUARE_METERS_PER_SQUARE_FOOT },
};

const convertValue = (value: number | undefined, unitSize: number): number | null =>
    value === undefined ? null : round(value / unitSize, 3);

/** Measurements are plain numbers, with their units in the header, so that a spreadsheet can sum them. */
export const createScanCsv = ({ name, roomData, unitSystem }: ScanExport): string => {
    const units = UNITS[unitSystem];
    const lengthFields = ['Length', 'Height', 'Sill'].map((field) => `${field} (${units.length})`);
    const fields = ['Scan', 'Item', ...lengthFields, `Area (${units.area})`, 'Note'];
    const data = listMeasurementRows(roomData).map((row) => [
        name,
        row.name,
        ...[row.lengthM, row.heightM, row.sillM].map((value) => convertValue(value, units.lengthM)),
        convertValue(row.areaM2, units.areaM2),
        row.note,
    ]);
    return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
};
