import {
    BoxGeometry,
    DoubleSide,
    EdgesGeometry,
    ExtrudeGeometry,
    Group,
    LineBasicMaterial,
    LineSegments,
    Mesh,
    MeshLambertMaterial,
    Path,
    Shape,
    ShapeGeometry,
    Vector2,
    type Material,
} from 'three';

import { getEdges } from '@/domain/geometry/polygons';
import { getDirection, type Point } from '@/domain/geometry/vectors';
import { WALL_THICKNESS_M, type PlanWall, type StoryPlan } from '@/domain/scans/plan/storyPlan';
import type { Floor, RoomObject } from '@/domain/scans/roomData';
import { getOpeningOutline, getWallRegions, type WallRegion } from '@/domain/scans/wallFace';
import { modelColors } from '@/theme/scanColors';

const CUTAWAY_HEIGHT_M = 0.3;
const END_TOLERANCE_M = 0.001;
const TOP_EDGE_HEIGHT_M = 0.012;
/** An edge whose direction has a greater vertical component is a side, not a top. */
const VERTICAL_EDGE_SINE = 0.99;

/** The scene shows either `full` or `cutaway`, depending on whether the wall stands between camera and room. */
export type WallModel = { wall: PlanWall; full: Group; cutaway: Group; material: MeshLambertMaterial };

type RoomModel = { root: Group; walls: WallModel[]; furniture: Group; dispose: () => void };

const toVectors = (points: Point[]): Vector2[] => points.map(({ x, y }) => new Vector2(x, y));

/** Lengthens a wall by half its thickness at each end, which closes the corners. It stops just short of the next wall's face, which would flicker. */
const extendEnds = (points: Point[], lengthM: number): Point[] =>
    points.map(({ x, y }) => {
        if (x < END_TOLERANCE_M) return { x: x - WALL_THICKNESS_M / 2 + END_TOLERANCE_M, y };
        return x > lengthM - END_TOLERANCE_M ? { x: x + WALL_THICKNESS_M / 2 - END_TOLERANCE_M, y } : { x, y };
    });

const createSolid = (outline: Point[], holes: Point[][], material: Material): Mesh => {
    const shape = new Shape(toVectors(outline));
    shape.holes.push(...holes.map((hole) => new Path(toVectors(hole))));
    const geometry = new ExtrudeGeometry(shape, { depth: WALL_THICKNESS_M, bevelEnabled: false });
    return new Mesh(geometry.translate(0, 0, -WALL_THICKNESS_M / 2), material);
};

/** Thin strips on the upward-facing edges of a counterclockwise outline. */
const createTopEdges = (outline: Point[], material: Material): Mesh[] =>
    getEdges(outline).flatMap(({ start, end }) => {
        const direction = getDirection({ start, end });
        if (direction.x >= 0 || Math.abs(direction.y) > VERTICAL_EDGE_SINE) return [];
        const raisedPoints = [end, start].map(({ x, y }) => ({ x, y: y + TOP_EDGE_HEIGHT_M }));
        return [createSolid([start, end, ...raisedPoints], [], material)];
    });

const buildWall = (wall: PlanWall, topMaterial: Material, glassMaterial: Material): WallModel => {
    const material = new MeshLambertMaterial({ color: modelColors.wall });
    const createGroup = (regions: WallRegion[]): Group => {
        const group = new Group();
        for (const region of regions) {
            const outline = extendEnds(region.outline, wall.lengthM);
            group.add(createSolid(outline, region.holes, material), ...createTopEdges(outline, topMaterial));
        }
        const direction = getDirection(wall);
        group.position.set(wall.start.x, wall.elevationM, wall.start.y);
        group.rotation.y = -Math.atan2(direction.y, direction.x);
        return group;
    };

    const full = createGroup(getWallRegions(wall, wall.openings));
    for (const opening of wall.openings.filter(({ type }) => type === 'window')) {
        full.add(new Mesh(new ShapeGeometry(new Shape(toVectors(getOpeningOutline(opening)))), glassMaterial));
    }
    return { wall, full, cutaway: createGroup(getWallRegions(wall, wall.openings, CUTAWAY_HEIGHT_M)), material };
};

const buildFloor = ({ outline, elevationM }: Floor, material: Material): Mesh => {
    const geometry = new ShapeGeometry(new Shape(toVectors(outline))).rotateX(Math.PI / 2);
    return new Mesh(geometry.translate(0, elevationM, 0), material);
};

const buildObject = (object: RoomObject, material: Material, edgeMaterial: Material): Mesh => {
    const { center, angleRad, widthM, heightM, depthM, elevationM } = object;
    const geometry = new BoxGeometry(widthM, heightM, depthM)
        .rotateY(-angleRad)
        .translate(center.x, elevationM + heightM / 2, center.y);
    return new Mesh(geometry, material).add(new LineSegments(new EdgesGeometry(geometry), edgeMaterial));
};

/** The plan's (x, y) is the model's (x, z), and y is up. */
export const buildRoomModel = (plan: StoryPlan): RoomModel => {
    const materials = {
        floor: new MeshLambertMaterial({ color: modelColors.floor, side: DoubleSide }),
        wallTop: new MeshLambertMaterial({ color: modelColors.wallTop }),
        glass: new MeshLambertMaterial({
            color: modelColors.glass,
            side: DoubleSide,
            transparent: true,
            opacity: 0.55,
        }),
        // The offset keeps the edges in front of the faces that they border.
        furniture: new MeshLambertMaterial({
            color: modelColors.furniture,
            polygonOffset: true,
            polygonOffsetFactor: 1,
        }),
        furnitureEdge: new LineBasicMaterial({ color: modelColors.furnitureEdge }),
    };
    const walls = plan.walls.map((wall) => buildWall(wall, materials.wallTop, materials.glass));
    const furniture = new Group();
    plan.objects.forEach((object) => furniture.add(buildObject(object, materials.furniture, materials.furnitureEdge)));

    const root = new Group().add(
        furniture,
        ...plan.floors.map((floor) => buildFloor(floor, materials.floor)),
        ...walls.flatMap(({ full, cutaway }) => [full, cutaway]),
    );
    const dispose = (): void => {
        root.traverse(
            (object) => (object instanceof Mesh || object instanceof LineSegments) && object.geometry.dispose(),
        );
        [...Object.values(materials), ...walls.map((wall) => wall.material)].forEach((material) => material.dispose());
    };
    return { root, walls, furniture, dispose };
};
