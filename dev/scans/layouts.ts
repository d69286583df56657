import { range } from 'es-toolkit';

import type { SectionType } from '@/domain/scans/roomData';

import { createRectangle, createRectangularRoom, type CaptureLayout, type Corner } from './captureLayout';

const L_SHAPE: Corner[] = [
    [0, 0],
    [5.4, 0],
    [5.4, 3.4],
    [3.2, 3.4],
    [3.2, 5.4],
    [0, 5.4],
];

/** 24.76 m², with six walls, one door and three windows. */
export const L_SHAPED_ROOM: CaptureLayout = {
    heightM: 2.7,
    outline: L_SHAPE,
    partitions: [],
    rooms: [{ label: 'livingRoom', outline: L_SHAPE, labelCenter: [2.5, 2] }],
    openings: [
        { type: 'window', center: [1.6, 0], widthM: 1.4 },
        { type: 'window', center: [3.8, 0], widthM: 1.4 },
        { type: 'window', center: [0, 2.2], widthM: 1.6 },
        { type: 'door', center: [2.3, 5.4], widthM: 0.9 },
    ],
    objects: [
        { category: 'sofa', center: [3.2, 0.75], sizeM: [2.3, 0.78, 0.95] },
        { category: 'table', center: [3.2, 2.05], sizeM: [1.2, 0.4, 0.6] },
        { category: 'storage', center: [0.35, 4.2], sizeM: [0.45, 0.8, 1.6] },
    ],
};

/** 69.12 m² in four rooms. */
export const FOUR_ROOM_APARTMENT: CaptureLayout = {
    heightM: 2.85,
    outline: createRectangle([0, 0], [9.6, 7.2]),
    partitions: [
        [
            [5.6, 0],
            [5.6, 7.2],
        ],
        [
            [0, 4.4],
            [5.6, 4.4],
        ],
        [
            [5.6, 4.7],
            [9.6, 4.7],
        ],
    ],
    rooms: [
        createRectangularRoom('livingRoom', [0, 0], [5.6, 4.4]),
        createRectangularRoom('bedroom', [5.6, 0], [9.6, 4.7]),
        createRectangularRoom('kitchen', [0, 4.4], [5.6, 7.2]),
        createRectangularRoom('bathroom', [5.6, 4.7], [9.6, 7.2]),
    ],
    openings: [
        { type: 'window', center: [1.5, 0], widthM: 1.6 },
        { type: 'window', center: [4, 0], widthM: 1.6 },
        { type: 'window', center: [7.6, 0], widthM: 1.8 },
        { type: 'window', center: [0, 5.8], widthM: 1.2 },
        { type: 'window', center: [9.6, 5.9], widthM: 0.7 },
        { type: 'door', center: [4.6, 7.2], widthM: 0.95 },
        { type: 'door', center: [5.6, 3.6], widthM: 0.85 },
        { type: 'door', center: [5.6, 5.6], widthM: 0.75 },
        { type: 'opening', center: [3.7, 4.4], widthM: 2.2 },
    ],
    objects: [
        { category: 'sofa', center: [0.7, 2.1], sizeM: [0.95, 0.78, 2.4] },
        { category: 'table', center: [2, 2.1], sizeM: [0.65, 0.4, 1.2] },
        { category: 'bed', center: [8.45, 2.1], sizeM: [2.1, 0.55, 1.7] },
        { category: 'storage', center: [8.2, 4.3], sizeM: [2.4, 2.1, 0.6] },
        { category: 'storage', center: [1.4, 6.82], sizeM: [2.6, 0.9, 0.6] },
        { category: 'refrigerator', center: [3.15, 6.8], sizeM: [0.7, 1.85, 0.65] },
        { category: 'bathtub', center: [8.6, 6.72], sizeM: [1.7, 0.55, 0.75] },
        { category: 'toilet', center: [6.9, 6.8], sizeM: [0.4, 0.75, 0.65] },
    ],
};

const ROW_LABELS: SectionType[] = ['livingRoom', 'kitchen', 'bedroom', 'bathroom', 'diningRoom'];
const ROW_ROOM_WIDTH_M = 3.6;
const ROW_DEPTH_M = 4.2;

/** `roomCount` rooms in a row, each with a window, a door and furniture. */
export const createRowOfRooms = (roomCount: number): CaptureLayout => {
    const lefts = range(roomCount).map((index) => index * ROW_ROOM_WIDTH_M);
    return {
        heightM: 2.6,
        outline: createRectangle([0, 0], [roomCount * ROW_ROOM_WIDTH_M, ROW_DEPTH_M]),
        partitions: lefts.slice(1).map((left) => [
            [left, 0],
            [left, ROW_DEPTH_M],
        ]),
        rooms: lefts.map((left, index) =>
            createRectangularRoom(
                ROW_LABELS[index % ROW_LABELS.length] ?? 'unidentified',
                [left, 0],
                [left + ROW_ROOM_WIDTH_M, ROW_DEPTH_M],
            ),
        ),
        openings: lefts.flatMap((left) => [
            { type: 'window', center: [left + 1.8, 0], widthM: 1.4 },
            { type: 'door', center: [left, 3.2], widthM: 0.85 },
        ]),
        objects: lefts.flatMap((left) => [
            { category: 'table', center: [left + 1.8, 1.4], sizeM: [1.4, 0.74, 0.8] },
            { category: 'chair', center: [left + 1.8, 2.1], sizeM: [0.45, 0.82, 0.5] },
            { category: 'storage', center: [left + 2, 3.9], sizeM: [1.6, 0.8, 0.45] },
        ]),
    };
};
