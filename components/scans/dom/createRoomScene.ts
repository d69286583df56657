import { minBy } from 'es-toolkit';
import {
    AmbientLight,
    Box3,
    DirectionalLight,
    PerspectiveCamera,
    Raycaster,
    Scene,
    Vector2,
    Vector3,
    WebGLRenderer,
} from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';

import { getDotProduct, getMidpoint, subtractPoints } from '@/domain/geometry/vectors';
import type { StoryPlan } from '@/domain/scans/plan/storyPlan';
import { modelColors } from '@/theme/scanColors';

import { buildRoomModel, type WallModel } from './buildRoomModel';
import { getFitDistance } from './getFitDistance';

const FIELD_OF_VIEW_DEG = 22;
const INITIAL_DIRECTION = new Vector3(0.85, 1.05, 1);
const MAX_PIXEL_RATIO = 2;
const SNAPSHOT_SIDE_PX = 1600;
const SNAPSHOT_QUALITY = 0.92;

export type SceneOptions = { selectedWallId: string | null; hasFurniture: boolean };

export type RoomScene = {
    setOptions: (options: SceneOptions) => void;
    /** `x` and `y` are CSS pixels from the canvas's top left corner. */
    findWallId: (x: number, y: number) => string | null;
    /** The current view as a JPEG data URI, on white and without the selection. */
    takeSnapshot: () => string;
    dispose: () => void;
};

const getOutlinePoints = ({ walls, floors }: StoryPlan): Vector3[] => [
    ...floors.flatMap(({ outline, elevationM }) => outline.map(({ x, y }) => new Vector3(x, elevationM, y))),
    ...walls.flatMap(({ start, end, elevationM, heightM }) =>
        [start, end].flatMap(({ x, y }) => [new Vector3(x, elevationM, y), new Vector3(x, elevationM + heightM, y)]),
    ),
];

/** Draws `plan` on a new canvas that fills `container`, and redraws only on a change. Throws without WebGL. */
export const createRoomScene = (container: HTMLElement, plan: StoryPlan): RoomScene => {
    const renderer = new WebGLRenderer({ antialias: true });
    const canvas = container.appendChild(renderer.domElement);
    const model = buildRoomModel(plan);
    const sunlight = new DirectionalLight(modelColors.light, 1.9);
    sunlight.position.set(0.25, 1, 0.85);
    const scene = new Scene().add(model.root, new AmbientLight(modelColors.light, 1.6), sunlight);

    const outlinePoints = getOutlinePoints(plan);
    const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG);
    const controls = new OrbitControls(camera, canvas);
    controls.maxPolarAngle = Math.PI / 2;
    new Box3().setFromPoints(outlinePoints).getCenter(controls.target);
    camera.position.copy(controls.target).add(INITIAL_DIRECTION);
    controls.update();

    let options: SceneOptions = { selectedWallId: null, hasFurniture: true };
    const isBlockingView = ({ wall }: WallModel): boolean => {
        const toCamera = subtractPoints({ x: camera.position.x, y: camera.position.z }, getMidpoint(wall));
        return wall.outwardNormal !== null && getDotProduct(wall.outwardNormal, toCamera) > 0;
    };
    const drawFrame = (selectedWallId: string | null, background: string): void => {
        for (const wallModel of model.walls) {
            const isSelected = wallModel.wall.id === selectedWallId;
            wallModel.material.color.set(isSelected ? modelColors.selectedWall : modelColors.wall);
            wallModel.full.visible = isSelected || !isBlockingView(wallModel);
            wallModel.cutaway.visible = !wallModel.full.visible;
        }
        model.furniture.visible = options.hasFurniture;
        renderer.setClearColor(background);
        renderer.render(scene, camera);
    };
    const redraw = (): void => drawFrame(options.selectedWallId, modelColors.background);

    const fitToContainer = (): void => {
        const { clientWidth, clientHeight } = container;
        if (clientWidth === 0 || clientHeight === 0) return;
        renderer.setPixelRatio(Math.min(MAX_PIXEL_RATIO, window.devicePixelRatio));
        renderer.setSize(clientWidth, clientHeight);
        camera.aspect = clientWidth / clientHeight;
        const distance = getFitDistance(camera, controls.target, outlinePoints);
        camera.position.sub(controls.target).setLength(distance).add(controls.target);
        controls.minDistance = distance / 10;
        controls.maxDistance = distance * 2;
        camera.near = distance / 50;
        camera.far = distance * 5;
        camera.updateProjectionMatrix();
        redraw();
    };
    const resizeObserver = new ResizeObserver(fitToContainer);
    resizeObserver.observe(container);
    controls.addEventListener('change', redraw);
    canvas.addEventListener('webglcontextrestored', redraw);

    return {
        setOptions: (newOptions) => {
            options = newOptions;
            redraw();
        },
        findWallId: (x, y) => {
            const raycaster = new Raycaster();
            const pointer = new Vector2((2 * x) / canvas.clientWidth - 1, 1 - (2 * y) / canvas.clientHeight);
            raycaster.setFromCamera(pointer, camera);
            const hits = model.walls.flatMap(({ wall, full, cutaway }) =>
                raycaster.intersectObject(full.visible ? full : cutaway).map(({ distance }) => ({ wall, distance })),
            );
            return minBy(hits, ({ distance }) => distance)?.wall.id ?? null;
        },
        takeSnapshot: () => {
            const pixelRatio = renderer.getPixelRatio();
            renderer.setPixelRatio(SNAPSHOT_SIDE_PX / Math.max(canvas.clientWidth, canvas.clientHeight));
            drawFrame(null, modelColors.snapshotBackground);
            const dataUri = canvas.toDataURL('image/jpeg', SNAPSHOT_QUALITY);
            renderer.setPixelRatio(pixelRatio);
            redraw();
            return dataUri;
        },
        dispose: () => {
            resizeObserver.disconnect();
            controls.dispose();
            model.dispose();
            renderer.dispose();
            renderer.forceContextLoss();
            canvas.remove();
        },
    };
};
