import { clamp, minBy, range } from 'es-toolkit';

import type { Rectangle } from '../geometry/rectangles';

const UNEVEN_ROW_PENALTY = 0.3;

/** A part of a slide or a collage. */
export type Frame = Rectangle;

/** Cuts `frame` into an upper part of `upperHeight` and the rest. */
export const splitVertically = (frame: Frame, upperHeight: number): [Frame, Frame] => [
    { ...frame, height: upperHeight },
    { ...frame, y: frame.y + upperHeight, height: frame.height - upperHeight },
];

/** Cuts `frame` into a left part of `leftWidth` and the rest. */
export const splitHorizontally = (frame: Frame, leftWidth: number): [Frame, Frame] => [
    { ...frame, width: leftWidth },
    { ...frame, x: frame.x + leftWidth, width: frame.width - leftWidth },
];

/** Rows that `minCellAspectRatio` keeps from filling the height are centered together. */
export type GridShape = { cellAspectRatio: number; minCellAspectRatio?: number };

type GridOptions = GridShape & { cellCount: number; gap: number };

/** Fills `frame` with the number of rows whose cells come closest to `cellAspectRatio`. Each row spans the width. */
export const splitIntoGrid = (
    frame: Frame,
    { cellCount, cellAspectRatio, minCellAspectRatio = 0, gap }: GridOptions,
): Frame[] => {
    const getDistortion = (rowCount: number): number => {
        const aspectRatio = frame.width / Math.ceil(cellCount / rowCount) / (frame.height / rowCount);
        const unevenRowPenalty = cellCount % rowCount === 0 ? 0 : UNEVEN_ROW_PENALTY;
        return Math.abs(Math.log(aspectRatio / cellAspectRatio)) + unevenRowPenalty;
    };
    const rowCount = minBy(range(1, cellCount + 1), getDistortion) ?? 0;
    const maxHeight = frame.width / Math.ceil(cellCount / rowCount) / minCellAspectRatio;
    const height = Math.min(maxHeight, (frame.height + gap) / rowCount - gap);
    const top = frame.y + (frame.height + gap - rowCount * (height + gap)) / 2;

    return range(rowCount).flatMap((row) => {
        const columnCount = Math.floor((cellCount + row) / rowCount);
        const width = (frame.width + gap) / columnCount - gap;
        const y = top + row * (height + gap);
        return range(columnCount).map((column) => ({ x: frame.x + column * (width + gap), y, width, height }));
    });
};

/** The largest frame centered in `frame` whose aspect ratio is within a factor of `maxCrop` of `aspectRatio`. */
export const limitCrop = (frame: Frame, aspectRatio: number, maxCrop: number): Frame => {
    const allowedRatio = clamp(frame.width / frame.height, aspectRatio / maxCrop, aspectRatio * maxCrop);
    const width = Math.min(frame.width, frame.height * allowedRatio);
    const height = width / allowedRatio;
    return { x: frame.x + (frame.width - width) / 2, y: frame.y + (frame.height - height) / 2, width, height };
};
