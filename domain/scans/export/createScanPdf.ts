import { chunk } from 'es-toolkit';

import { markup, type Markup } from '../../print/markup';
import { A4_LANDSCAPE, PRINT_COLORS, type PrintDocument } from '../../print/printDocument';
import type { UnitSystem } from '../../records/user';
import { formatArea, formatLength } from '../../units';
import { getStories, getStoryName } from '../measureScan';
import { getStoryPlan } from '../plan/storyPlan';
import { listMeasurementRows, type MeasurementRow } from './measurementRows';
import { choosePrintScale } from './printScale';
import { getPrintFitScale, renderPlanSvg } from './renderPlanSvg';
import type { ScanExport } from './scanExport';

const PLAN_FRAME = { widthPt: 600, heightPt: 523 };
const ROWS_PER_TABLE = 25;
const TABLES_PER_PAGE = 2;

const STYLES = markup`
.sheet { display: flex; gap: 14pt; }
.sheet svg { flex: none; }
.title-block { flex: 1; min-width: 0; display: flex; flex-direction: column; gap: 12pt; padding-left: 14pt; border-left: 0.5pt solid ${PRINT_COLORS.rule}; }
.title-block h1 { font-size: 14pt; margin-bottom: 4pt; }
.figure { font: 18pt/1.3 Heading, sans-serif; }
.small { font-size: 8pt; }
.legend { margin-top: auto; }
.legend i { display: inline-block; width: 16pt; height: 4pt; margin-right: 6pt; border: 0 solid ${PRINT_COLORS.ink}; }
.legend .wall { background: ${PRINT_COLORS.ink}; }
.legend .window { border-width: 0.75pt 0; border-color: ${PRINT_COLORS.accent}; }
.legend .door { border-width: 0 0.75pt; background: linear-gradient(${PRINT_COLORS.ink}, ${PRINT_COLORS.ink}) center / 100% 0.75pt no-repeat; }
.scale-bar { height: 4pt; margin: 3pt 0; border: 0.5pt solid ${PRINT_COLORS.ink}; background: linear-gradient(90deg, ${PRINT_COLORS.ink} 50%, ${PRINT_COLORS.paper} 50%); }
.table-page h2 { font-size: 15pt; }
.table-page p, td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.tables { display: grid; grid-template-columns: 1fr 1fr; gap: 24pt; align-items: start; margin-top: 10pt; }
.tables table { table-layout: fixed; font-size: 8pt; }
.tables th, .tables td { padding: 2.5pt 3pt; }
.tables th:first-child { width: 17%; }
.tables th:last-child { width: 28%; }
.tables .wall-name { font-weight: 600; }
.tables .opening-name { padding-left: 10pt; }
.tables tr > :last-child { padding-left: 8pt; }
`;

const renderPlanPage = ({ name, subtitle, roomData, unitSystem }: ScanExport, story: number): Markup => {
    const plan = getStoryPlan(roomData, story);
    const { ratio, scale, barLengthM } = choosePrintScale(getPrintFitScale(plan, PLAN_FRAME), unitSystem);
    const hasSeveralStories = getStories(roomData).length > 1;
    return markup`<section class="page sheet">
${renderPlanSvg(plan, { ...PLAN_FRAME, unitSystem, scale, hasWallNumbers: true })}
<div class="title-block">
<div><h1 dir="auto">${name}</h1><p class="muted small" dir="auto">${subtitle}</p></div>
${hasSeveralStories && markup`<h2>${getStoryName(story)}</h2>`}
<div><p class="figure">${formatArea(roomData.floorAreaM2, unitSystem)}</p>
<p class="muted small">${hasSeveralStories ? 'Area of all floors' : 'Floor area'}${roomData.isFloorAreaEstimated && ', an estimate: part of the outline has no wall'}</p></div>
<div class="legend small"><p><i class="wall"></i>Wall</p><p><i class="door"></i>Door</p><p><i class="window"></i>Window</p></div>
<div class="small"><b>Scale 1:${ratio} on A4</b><div class="scale-bar" style="width: ${barLengthM * scale}pt"></div>${formatLength(barLengthM, unitSystem)}</div>
<p class="muted small">Print at 100%. Wall thickness is schematic. Check critical dimensions on site.</p>
</div></section>`;
};

const renderTable = (rows: MeasurementRow[], unitSystem: UnitSystem): Markup => {
    const renderCell = (value: number | undefined, format: typeof formatLength): Markup =>
        markup`<td class="number">${value !== undefined && format(value, unitSystem)}</td>`;
    const renderNameCells = ({ name, lengthM, heightM, sillM }: MeasurementRow): Markup =>
        lengthM === undefined
            ? markup`<td colspan="4">${name}</td>`
            : markup`<td class="${sillM === undefined ? 'wall-name' : 'opening-name'}">${name}</td>${[lengthM, heightM, sillM].map((value) => renderCell(value, formatLength))}`;
    const renderRow = (row: MeasurementRow): Markup =>
        markup`<tr>${renderNameCells(row)}${renderCell(row.areaM2, formatArea)}<td class="muted">${row.note}</td></tr>`;
    const headings = ['Length', 'Height', 'Sill', 'Area'].map((heading) => markup`<th class="number">${heading}</th>`);
    return markup`<table><tr><th>Item</th>${headings}<th>Note</th></tr>${rows.map(renderRow)}</table>`;
};

const renderTablePages = ({ name, roomData, unitSystem }: ScanExport): Markup[] =>
    chunk(chunk(listMeasurementRows(roomData), ROWS_PER_TABLE), TABLES_PER_PAGE).map(
        (tables) => markup`<section class="page table-page">
<h2>Measurements</h2><p class="muted small"><bdi>${name}</bdi></p>
<div class="tables">${tables.map((rows) => renderTable(rows, unitSystem))}</div>
</section>`,
    );

/** One plan sheet per story, at a standard scale, followed by the measurement table. */
export const createScanPdf = (scan: ScanExport): PrintDocument => ({
    title: scan.name,
    pageSize: A4_LANDSCAPE,
    styles: STYLES,
    body: markup`${getStories(scan.roomData).map((story) => renderPlanPage(scan, story))}${renderTablePages(scan)}`,
});
