import type { CropRectangle } from './aspectRatio';
import type { Mark } from './mark';
import { getMarkShapes, getMaskPaint } from './markShapes';

const renderMark = (mark: Mark, paint: string): string =>
    getMarkShapes(mark)
        .map(
            ({ path, strokeWidth, isFilled }) =>
                `<path d="${path}" stroke="${paint}" stroke-width="${strokeWidth}" fill="${isFilled ? paint : 'none'}"/>`,
        )
        .join('');

const renderDocument = ({ left, top, width, height }: CropRectangle, content: string): string =>
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="${left} ${top} ${width} ${height}" stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;

/** An opaque SVG of the size of `crop`: white exactly where the canvas shows its tint, black elsewhere. */
export const renderMaskSvg = (marks: Mark[], crop: CropRectangle): string => {
    const background = `<rect x="${crop.left}" y="${crop.top}" width="${crop.width}" height="${crop.height}" fill="black"/>`;
    const strokes = marks.filter(({ kind }) => kind !== 'arrow').map((mark) => renderMark(mark, getMaskPaint(mark)));
    return renderDocument(crop, background + strokes.join(''));
};

/** A transparent SVG of the size of `crop` with the arrows in `color`. */
export const renderArrowsSvg = (marks: Mark[], crop: CropRectangle, color: string): string => {
    const arrows = marks.filter(({ kind }) => kind === 'arrow').map((mark) => renderMark(mark, color));
    return renderDocument(crop, arrows.join(''));
};
