import { insetRectangle, type Rectangle } from '../../geometry/rectangles';
import type { SofaDesign } from '../../records/sofaConfig';
import { layOutSofa, type SofaPiece } from '../layOutSofa';
import { getFinish, SOFA_LINES, type SofaLine } from '../lines';

const SEAM_CM = 0.5;
const FRAME_CM = 2.5;
const BACK_CUSHION_CM = 21;
/** How far a back cushion leans over the backrest. */
const CUSHION_OVERLAP_CM = 5;
const SHADOW_CM = 2.5;
export const OUTLINE_WIDTH_CM = 0.5;

/** Factors on the finish's color. */
const BRIGHTNESS = { outline: 0.66, frame: 0.8, shadow: 0.86, backCushion: 0.93, seat: 1, highlight: 1.035 };

type Surface = keyof typeof BRIGHTNESS;
type Panel = Rectangle & { surface: Surface };

/** The attributes of an SVG `rect`, in centimeters from the piece's back left corner. */
export type SofaRect = Rectangle & { rx: number; fill: string; stroke: string };

/** One piece, in painting order. `transform` moves it into the layout. */
type PieceDrawing = { transform: string; rects: SofaRect[] };

const scaleColor = (hexColor: string, factor: number): string => {
    const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
    return `rgb(${channels.map((channel) => Math.min(255, Math.round(channel * factor))).join(',')})`;
};

/** A padded surface: the cushion, and the light on its crown. */
const drawCushion = (rectangle: Rectangle, surface: Surface, crown: Surface): Panel[] => [
    { ...rectangle, surface },
    { ...insetRectangle(rectangle, Math.min(rectangle.width, rectangle.height, 36) / 4), surface: crown },
];

/** The cushion along the back from `fromX` to `toX`, over its shadow on the seat. */
const drawBackCushion = ({ backCm }: SofaLine, fromX: number, toX: number): Panel[] => {
    const cushion = { x: fromX, y: backCm - CUSHION_OVERLAP_CM, width: toX - fromX, height: BACK_CUSHION_CM };
    return [
        { ...cushion, y: cushion.y + SHADOW_CM, surface: 'shadow' },
        { ...cushion, surface: 'backCushion' },
    ];
};

/** Turns a panel of a corner's first back onto its second back, which is the right edge. */
const turnPanel = ({ x, y, width, height, surface }: Panel, sideCm: number): Panel => ({
    x: sideCm - y - height,
    y: x,
    width: height,
    height: width,
    surface,
});

const drawPanels = ({ type, part: { widthCm, depthCm } }: SofaPiece, line: SofaLine): Panel[] => {
    const body = insetRectangle({ x: 0, y: 0, width: widthCm, height: depthCm }, SEAM_CM);
    if (type === 'arm') return drawCushion(body, 'frame', 'shadow');

    const frame: Panel = { ...body, surface: 'frame' };
    const top = insetRectangle(body, FRAME_CM);
    if (type === 'ottoman') return [frame, ...drawCushion(top, 'seat', 'highlight')];

    const seat = { ...top, y: line.backCm, height: top.y + top.height - line.backCm };
    const marginCm = top.x + FRAME_CM;
    if (type !== 'corner') {
        return [
            frame,
            ...drawCushion(seat, 'seat', 'highlight'),
            ...drawBackCushion(line, marginCm, widthCm - marginCm),
        ];
    }

    const cushionFrontCm = line.backCm - CUSHION_OVERLAP_CM + BACK_CUSHION_CM;
    return [
        frame,
        ...drawCushion({ ...seat, width: seat.height }, 'seat', 'highlight'),
        ...drawBackCushion(line, cushionFrontCm, depthCm - marginCm).map((panel) => turnPanel(panel, widthCm)),
        ...drawBackCushion(line, marginCm, widthCm - line.backCm + CUSHION_OVERLAP_CM),
    ];
};

/** The sofa from above, in the coordinates of its layout. The screen and the PDF both render this. */
export const drawSofa = (design: SofaDesign): PieceDrawing[] => {
    const line = SOFA_LINES[design.line];
    const { color } = getFinish(design);
    const paintPanel = ({ surface, ...rectangle }: Panel): SofaRect => ({
        ...rectangle,
        rx: Math.min(line.cornerRadiusCm, rectangle.width / 2, rectangle.height / 2),
        fill: scaleColor(color, BRIGHTNESS[surface]),
        stroke: surface === 'shadow' || surface === 'highlight' ? 'none' : scaleColor(color, BRIGHTNESS.outline),
    });
    return layOutSofa(design).pieces.map((piece) => {
        const { origin, direction } = piece;
        return {
            transform: `matrix(${direction.x} ${direction.y} ${-direction.y} ${direction.x} ${origin.x} ${origin.y})`,
            rects: drawPanels(piece, line).map(paintPanel),
        };
    });
};
