import {
    Colors,
    DxfWriter,
    LWPolylineFlags,
    point3d,
    TextHorizontalAlignment,
    TextVerticalAlignment,
    Units,
    type vec3_t,
} from '@tarikjabiri/dxf';

import { METERS_PER_INCH } from '../../units';
import { getAngleDeg, scalePoint, type Point, type Segment } from '../../geometry/vectors';
import { getStories, getStoryName } from '../measureScan';
import { drawAnnotations } from '../plan/drawAnnotations';
import { scaleSegment } from '../plan/planShapes';
import { getObjectOutline, getOpeningSpan, getStoryPlan, type StoryPlan } from '../plan/storyPlan';
import type { ScanExport } from './scanExport';

const LAYER_COLORS = {
    WALLS: Colors.White,
    DOORS: Colors.Yellow,
    WINDOWS: Colors.Cyan,
    OPENINGS: Colors.Magenta,
    FLOOR: Colors.Blue,
    FURNITURE: Colors.Green,
    DIMENSIONS: Colors.Red,
    ROOMS: Colors.White,
};
const TITLE_LAYER = 'TITLE';
const OPENING_LAYERS = { door: 'DOORS', window: 'WINDOWS', opening: 'OPENINGS' } as const;

const DRAWING_UNITS = {
    metric: { code: Units.Millimeters, perMeter: 1000 },
    imperial: { code: Units.Inches, perMeter: 1 / METERS_PER_INCH },
};

/** Annotations are laid out in centimeters, with text 10 cm high: 2 mm when plotted at 1:50. */
const ANNOTATION_LAYOUT = { scale: 100, fontSize: 10, hasWallNumbers: true };
/** DXF text height is the height of a capital letter. */
const CAP_HEIGHT_EM = 0.7;
const TITLE_HEIGHT_M = 0.2;
const TITLE_OFFSET_M = 0.9;

type LayerName = keyof typeof LAYER_COLORS;

/** A line break would start a new group code, and `%%`, `^` and `\U+` start control sequences. */
const escapeText = (text: string): string =>
    text
        .replace(/\p{Cc}+/gu, ' ')
        .replace(/%{2,}/g, (percents) => '%%%'.repeat(percents.length))
        .replaceAll('^', '^ ')
        .replace(/\\(?=[UM]\+)/gi, '\\U+005C');

/** DXF's y axis points up. */
const createVertex = ({ x, y }: Point, unitsPerMeter: number): vec3_t => point3d(x * unitsPerMeter, -y * unitsPerMeter);

const addStory = (writer: DxfWriter, plan: StoryPlan, { unitSystem, roomData }: ScanExport): void => {
    const { perMeter } = DRAWING_UNITS[unitSystem];
    const suffix = getStories(roomData).length > 1 ? ` ${getStoryName(plan.story).toUpperCase()}` : '';
    Object.entries(LAYER_COLORS).forEach(([layer, color]) => writer.addLayer(layer + suffix, color));

    const addLine = (layer: LayerName, { start, end }: Segment) =>
        writer.addLine(createVertex(start, perMeter), createVertex(end, perMeter), { layerName: layer + suffix });
    const addOutline = (layer: LayerName, outline: Point[]) =>
        writer.addLWPolyline(
            outline.map((point) => ({ point: createVertex(point, perMeter) })),
            { layerName: layer + suffix, flags: LWPolylineFlags.Closed },
        );

    plan.floors.forEach(({ outline }) => addOutline('FLOOR', outline));
    plan.objects.forEach((object) => addOutline('FURNITURE', getObjectOutline(object)));
    for (const wall of plan.walls) {
        addLine('WALLS', wall);
        wall.openings.forEach((opening) => addLine(OPENING_LAYERS[opening.type], getOpeningSpan(wall, opening)));
    }

    const metersPerLayoutUnit = 1 / ANNOTATION_LAYOUT.scale;
    for (const shape of drawAnnotations(plan, { ...ANNOTATION_LAYOUT, unitSystem })) {
        if (shape.kind === 'line') addLine('DIMENSIONS', scaleSegment(shape, metersPerLayoutUnit));
        if (shape.kind !== 'text') continue;
        const center = createVertex(scalePoint(shape.center, metersPerLayoutUnit), perMeter);
        writer.addText(
            center,
            shape.fontSize * CAP_HEIGHT_EM * metersPerLayoutUnit * perMeter,
            escapeText(shape.text),
            {
                layerName: (shape.role === 'dimensionText' ? 'DIMENSIONS' : 'ROOMS') + suffix,
                rotation: -getAngleDeg(shape.direction),
                horizontalAlignment: TextHorizontalAlignment.Center,
                verticalAlignment: TextVerticalAlignment.Middle,
                secondAlignmentPoint: center,
            },
        );
    }
};

/** A full-size plan in millimeters or inches. Each wall is one line of its measured length. */
export const createScanDxf = (scan: ScanExport): string => {
    const { code, perMeter } = DRAWING_UNITS[scan.unitSystem];
    const writer = new DxfWriter();
    writer.setUnits(code);
    getStories(scan.roomData).forEach((story) => addStory(writer, getStoryPlan(scan.roomData, story), scan));

    writer.addLayer(TITLE_LAYER, Colors.White);
    const titlePosition = createVertex({ x: 0, y: -TITLE_OFFSET_M }, perMeter);
    writer.addText(titlePosition, TITLE_HEIGHT_M * perMeter, escapeText(scan.name), { layerName: TITLE_LAYER });
    return writer.stringify();
};
