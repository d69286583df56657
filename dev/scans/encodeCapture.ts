import { getBounds, getEdges, isPointInPolygon } from '@/domain/geometry/polygons';
import {
    getDirection,
    getDistance,
    getDistanceToSegment,
    getMidpoint,
    type Point,
    type Segment,
} from '@/domain/geometry/vectors';
import type { OpeningType } from '@/domain/scans/roomData';

import type { CaptureLayout, Corner, RoomLayout } from './captureLayout';

/** Where the building lies in RoomPlan's world, whose origin and heading are those of the device. */
type WorldPose = { headingRad: number; x: number; y: number; z: number };

const DEFAULT_POSE: WorldPose = { headingRad: 0.47, x: -2.1, y: -1.35, z: 3.4 };
const ON_WALL_TOLERANCE_M = 0.001;
const X_AXIS = { x: 1, y: 0 };

const OPENING_SPANS: Record<OpeningType, { sillM: number; heightM: number }> = {
    door: { sillM: 0, heightM: 2.1 },
    window: { sillM: 0.85, heightM: 1.45 },
    opening: { sillM: 0, heightM: 2.25 },
};

const toPoint = ([x, y]: Corner): Point => ({ x, y });

const createEncoder = (layout: CaptureLayout, pose: WorldPose) => {
    const [cosine, sine] = [Math.cos(pose.headingRad), Math.sin(pose.headingRad)];
    const rotatePoint = ({ x, y }: Point): Point => ({ x: x * cosine - y * sine, y: x * sine + y * cosine });
    const encodePosition = (point: Point, heightM: number): number[] => {
        const { x, y } = rotatePoint(point);
        return [x + pose.x, heightM + pose.y, y + pose.z];
    };
    const encodeTransform = (center: Point, heightM: number, direction: Point): number[] => {
        const { x, y } = rotatePoint(direction);
        return [x, 0, y, 0, 0, 1, 0, 0, -y, 0, x, 0, ...encodePosition(center, heightM), 1];
    };

    let elementCount = 0;
    const encodeElement = (category: string, dimensions: number[], transform: number[]) => ({
        identifier: `00000000-0000-4000-8000-${String(++elementCount).padStart(12, '0')}`,
        parentIdentifier: null,
        category: { [category]: category === 'door' ? { isOpen: false } : {} },
        confidence: { high: {} },
        dimensions,
        transform,
        story: 0,
    });
    const encodeSurface = (...element: Parameters<typeof encodeElement>) => ({
        ...encodeElement(...element),
        polygonCorners: [],
        curve: null,
        completedEdges: [],
    });

    const encodeFloor = (outline: Point[]) => {
        const { minX, minY, maxX, maxY } = getBounds(outline);
        const transform = [cosine, 0, sine, 0, sine, 0, -cosine, 0, 0, 1, 0, 0, pose.x, pose.y, pose.z, 1];
        return {
            ...encodeSurface('floor', [maxX - minX, maxY - minY, 0], transform),
            polygonCorners: outline.map(({ x, y }) => [x, -y, 0]),
        };
    };

    const encodeWall = (segment: Segment) =>
        encodeSurface(
            'wall',
            [getDistance(segment.start, segment.end), layout.heightM, 0],
            encodeTransform(getMidpoint(segment), layout.heightM / 2, getDirection(segment)),
        );

    const encodeOpenings = (type: OpeningType, segment: Segment, parentIdentifier: string) => {
        const { sillM, heightM } = OPENING_SPANS[type];
        return layout.openings
            .filter((opening) => opening.type === type)
            .filter(({ center }) => getDistanceToSegment(toPoint(center), segment) < ON_WALL_TOLERANCE_M)
            .map(({ center, widthM }) => ({
                ...encodeSurface(
                    type,
                    [widthM, heightM, 0],
                    encodeTransform(toPoint(center), sillM + heightM / 2, getDirection(segment)),
                ),
                parentIdentifier,
            }));
    };

    return (corners: Corner[], partitions: Segment[], rooms: RoomLayout[]) => {
        const outline = corners.map(toPoint);
        const walls = [...getEdges(outline), ...partitions].map((segment) => ({ segment, wall: encodeWall(segment) }));
        const encodeAllOpenings = (type: OpeningType) =>
            walls.flatMap(({ segment, wall }) => encodeOpenings(type, segment, wall.identifier));
        return {
            version: 2,
            walls: walls.map(({ wall }) => wall),
            doors: encodeAllOpenings('door'),
            windows: encodeAllOpenings('window'),
            openings: encodeAllOpenings('opening'),
            floors: [encodeFloor(outline)],
            objects: layout.objects
                .filter(({ center }) => isPointInPolygon(toPoint(center), outline))
                .map(({ category, center, sizeM }) => ({
                    ...encodeElement(category, sizeM, encodeTransform(toPoint(center), sizeM[1] / 2, X_AXIS)),
                    attributes: {},
                })),
            sections: rooms.map(({ label, labelCenter }) => ({
                label,
                center: encodePosition(toPoint(labelCenter), layout.heightM / 2),
                story: 0,
            })),
        };
    };
};

/** Encodes `layout` as RoomPlan's JSON, without the opaque `coreModel`. */
export const encodeCapture = (layout: CaptureLayout, pose: WorldPose = DEFAULT_POSE): string => {
    const encodeLevel = createEncoder(layout, pose);
    const partitions = layout.partitions.map(([start, end]) => ({ start: toPoint(start), end: toPoint(end) }));
    const topLevel = encodeLevel(layout.outline, partitions, layout.rooms);
    if (layout.rooms.length === 1) return JSON.stringify({ ...topLevel, story: 0 });

    const rooms = layout.rooms.map((room) => ({ ...encodeLevel(room.outline, [], [room]), story: 0 }));
    return JSON.stringify({ ...topLevel, rooms });
};
