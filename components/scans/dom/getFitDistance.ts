import { MathUtils, type PerspectiveCamera, type Vector3 } from 'three';

const MARGIN_FACTOR = 1.12;

/** The distance from `target`, along the camera's line of sight, at which all `points` are in view. */
export const getFitDistance = (camera: PerspectiveCamera, target: Vector3, points: Vector3[]): number => {
    const verticalSlope = Math.tan(MathUtils.degToRad(camera.fov / 2)) / MARGIN_FACTOR;
    const horizontalSlope = verticalSlope * camera.aspect;
    const toCameraSpace = camera.quaternion.clone().invert();
    return points.reduce((distance, point) => {
        const { x, y, z } = point.clone().sub(target).applyQuaternion(toCameraSpace);
        return Math.max(distance, z + Math.abs(x) / horizontalSlope, z + Math.abs(y) / verticalSlope);
    }, 1);
};
