import { markup, type Markup } from '../print/markup';
import { A4_PORTRAIT, PRINT_COLORS, type PrintDocument } from '../print/printDocument';
import type { SofaDesign } from '../records/sofaConfig';
import type { UnitSystem } from '../records/user';
import { getPrintFitScale, renderPlanShapes, renderPlanSvg, renderSvgFrame } from '../scans/export/renderPlanSvg';
import { formatSvgPoints } from '../scans/plan/planShapes';
import { scalePoint } from '../geometry/vectors';
import { formatDimensions } from '../units';
import { describeSeating, formatSofaSize, listParts } from './describeSofa';
import { drawSofaDimensions, SOFA_MARGIN_EM } from './drawing/drawDimensions';
import { drawClearances, drawDoorNames, getPoseTransform } from './drawing/drawFit';
import { drawSofa, OUTLINE_WIDTH_CM, type SofaRect } from './drawing/drawSofa';
import { frameSofa } from './drawing/frameSofa';
import { describeDelivery, describeFit, listClearanceRows, listDoorRows, type FactRow } from './fit/describeFit';
import type { PlacedSofa } from './fit/placeSofa';
import { layOutSofa } from './layOutSofa';
import { getFinish, SOFA_LINES } from './lines';

const DRAWING_FRAME = { widthPt: 523, heightPt: 330 };
const PLAN_FRAME = { widthPt: 523, heightPt: 440 };
const FONT_SIZE_PT = 9;
const PLAN_FONT_SIZE_PT = 7;
const MAX_SCALE = 1.5;
/** The rows that fit under the plan. Doors that are too small come first. */
const MAX_DOOR_ROWS = 6;

const STYLES = markup`
.page { display: flex; flex-direction: column; gap: 14pt; }
.page svg { flex: none; }
h1 { font-size: 18pt; margin: 4pt 0; }
h2 { font-size: 11pt; margin-bottom: 4pt; }
.small { font-size: 8pt; }
.facts { display: flex; justify-content: space-between; gap: 14pt; padding: 10pt 12pt; border-radius: 6pt; background: ${PRINT_COLORS.wash}; }
.swatch { display: inline-block; width: 8pt; height: 8pt; margin-right: 4pt; border-radius: 50%; border: 0.5pt solid ${PRINT_COLORS.muted}; }
.columns { display: grid; grid-template-columns: 1fr 1fr; gap: 24pt; }
footer { margin-top: auto; }
`;

export type OrderSheet = {
    name: string;
    /** The project and the date. */
    subtitle: string;
    design: SofaDesign;
    placedSofa: PlacedSofa | null;
    unitSystem: UnitSystem;
};

const renderRect = ({ x, y, width, height, rx, fill, stroke }: SofaRect): Markup =>
    markup`<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${fill}" stroke="${stroke}"/>`;

const renderSofa = (design: SofaDesign, sofaTransform: string): Markup => {
    const pieces = drawSofa(design).map(
        ({ transform, rects }) => markup`<g transform="${transform}">${rects.map(renderRect)}</g>`,
    );
    return markup`<g transform="${sofaTransform}" stroke-width="${OUTLINE_WIDTH_CM}">${pieces}</g>`;
};

const renderDrawing = ({ design, unitSystem }: OrderSheet): Markup => {
    const layout = layOutSofa(design);
    const size = { width: DRAWING_FRAME.widthPt, height: DRAWING_FRAME.heightPt };
    const { scale, center } = frameSofa(layout, { size, margin: SOFA_MARGIN_EM * FONT_SIZE_PT, maxScale: MAX_SCALE });
    const dimensions = drawSofaDimensions(layout, { scale, unitSystem, fontSize: FONT_SIZE_PT });
    const content = markup`${renderSofa(design, `scale(${scale})`)}${renderPlanShapes(dimensions)}`;
    return renderSvgFrame(DRAWING_FRAME, center, content);
};

const renderFact = (label: string, value: Markup | string): Markup =>
    markup`<div><p class="muted small">${label}</p><b>${value}</b></div>`;

const renderOrderPage = (sheet: OrderSheet): Markup => {
    const { name, subtitle, design, unitSystem } = sheet;
    const finish = getFinish(design);
    const line = SOFA_LINES[design.line];
    const partRows = listParts(design).map(
        ({ quantity, name: partName, widthCm, depthCm, heightCm }) =>
            markup`<tr><td>${line.name} ${partName}</td><td>${finish.name}</td><td class="number">${formatDimensions([widthCm, depthCm, heightCm], unitSystem)}</td><td class="number"><b>${quantity}</b></td></tr>`,
    );
    return markup`<section class="page">
<header><p class="muted small">Sofa order sheet</p><h1 dir="auto">${name}</h1><p class="muted" dir="auto">${subtitle}</p></header>
<div class="facts">${[
        renderFact('Line', line.name),
        renderFact('Finish', markup`<i class="swatch" style="background: ${finish.color}"></i>${finish.name}`),
        renderFact('Width × depth', formatSofaSize(design, unitSystem)),
        renderFact('Layout', describeSeating(design)),
    ]}</div>
${renderDrawing(sheet)}
<table><tr><th>Part</th><th>Finish</th><th class="number">Width × depth × height</th><th class="number">Quantity</th></tr>${partRows}</table>
<footer class="muted small">Left and right are as seen facing the sofa. Modules from left to right: ${design.modules.map((type) => line.modules[type].name).join(', ')}.</footer>
</section>`;
};

const renderFactTable = (title: string, rows: FactRow[]): Markup =>
    markup`<div><h2>${title}</h2><table>${rows.map(({ label, value }) => markup`<tr><td>${label}</td><td class="number">${value}</td></tr>`)}</table></div>`;

const renderFitPage = ({ design, unitSystem }: OrderSheet, placedSofa: PlacedSofa): Markup => {
    const { plan, layout, placement, fit, delivery } = placedSofa;
    const scale = getPrintFitScale(plan, PLAN_FRAME);
    const doorZones = fit.blockedDoorZones.map(
        ({ corners }) =>
            markup`<polygon points="${formatSvgPoints(corners.map((corner) => scalePoint(corner, scale)))}" fill="none" stroke="${PRINT_COLORS.accent}" stroke-dasharray="3"/>`,
    );
    const options = { scale, unitSystem, fontSize: PLAN_FONT_SIZE_PT };
    const labels = renderPlanShapes([...drawDoorNames(plan, options), ...drawClearances(fit, options)]);
    const overlay = markup`${renderSofa(design, getPoseTransform(layout, placement, scale))}${doorZones}${labels}`;
    const clearanceRows = listClearanceRows(placedSofa, unitSystem);
    const doorRows = listDoorRows(delivery, unitSystem).sort((a, b) => Number(b.isProblem) - Number(a.isProblem));
    const doorsTitle = doorRows.length > MAX_DOOR_ROWS ? `Doors (${MAX_DOOR_ROWS} of ${doorRows.length})` : 'Doors';
    return markup`<section class="page">
<header><h1>Does it fit?</h1><p dir="auto">${describeFit(placedSofa, unitSystem)}</p></header>
${renderPlanSvg({ ...plan, rooms: [] }, { ...PLAN_FRAME, unitSystem, scale, overlay })}
<div class="columns">${clearanceRows.length > 0 && renderFactTable('Clearance to the walls', clearanceRows)}${doorRows.length > 0 && renderFactTable(doorsTitle, doorRows.slice(0, MAX_DOOR_ROWS))}</div>
<footer class="muted small">${describeDelivery(delivery, unitSystem)} Check critical dimensions on site.</footer>
</section>`;
};

/** The drawing and parts list, and for a placed sofa a second page with the plan. */
export const createOrderSheet = (sheet: OrderSheet): PrintDocument => ({
    title: `${sheet.name} order sheet`,
    pageSize: A4_PORTRAIT,
    styles: STYLES,
    body: markup`${renderOrderPage(sheet)}${sheet.placedSofa && renderFitPage(sheet, sheet.placedSofa)}`,
});
