import { findLoop } from './findLoop';
import type { Mark } from './mark';
import { buildArrowPath, buildStrokePath } from './markPaths';

/** One SVG path, stroked with round caps and joins. The canvas and the server both draw marks from these. */
type MarkShape = { path: string; strokeWidth: number; isFilled: boolean };

/** A brush stroke that closes on itself has a second, filled shape for its interior. */
export const getMarkShapes = (mark: Mark): MarkShape[] => {
    const { kind, coordinates, width: strokeWidth } = mark;
    if (kind === 'arrow') return [{ path: buildArrowPath(coordinates, strokeWidth), strokeWidth, isFilled: false }];

    const stroke = { path: buildStrokePath(coordinates), strokeWidth, isFilled: false };
    const loop = kind === 'brush' ? findLoop(mark) : null;
    return loop === null ? [stroke] : [stroke, { path: `${buildStrokePath(loop)}Z`, strokeWidth, isFilled: true }];
};

/** In a mask, white is the area to edit. Brush and eraser marks are painted in order over black. */
export const getMaskPaint = ({ kind }: Mark): 'white' | 'black' => (kind === 'eraser' ? 'black' : 'white');
