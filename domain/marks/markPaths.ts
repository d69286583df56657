// The path builders are worklets, because the canvas calls them on the UI thread while a stroke is drawn.

const ARROW_HEAD_ANGLE = Math.PI / 6;
const ARROW_HEAD_LENGTH_IN_WIDTHS = 4.5;

/** SVG path data for a freehand stroke: quadratic curves through the midpoints. A single point gives a dot. */
export const buildStrokePath = (coordinates: number[]): string => {
    'worklet';
    const lastIndex = coordinates.length - 2;
    if (lastIndex < 0) return '';

    let path = `M${coordinates[0]} ${coordinates[1]}`;
    for (let index = 2; index < lastIndex; index += 2) {
        const [x = 0, y = 0, nextX = 0, nextY = 0] = coordinates.slice(index, index + 4);
        path += `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
    }
    // Some renderers draw no round cap on a segment of zero length.
    return lastIndex === 0 ? `${path}l0.01 0` : `${path}L${coordinates[lastIndex]} ${coordinates[lastIndex + 1]}`;
};

/** SVG path data for an arrow's shaft and open head, to be stroked at `width`. */
export const buildArrowPath = (coordinates: number[], width: number): string => {
    'worklet';
    if (coordinates.length < 4) return '';

    const [tailX = 0, tailY = 0, tipX = 0, tipY = 0] = coordinates;
    const direction = Math.atan2(tailY - tipY, tailX - tipX);
    const headLength = Math.min(width * ARROW_HEAD_LENGTH_IN_WIDTHS, Math.hypot(tailX - tipX, tailY - tipY) / 2);
    const [leftEnd, rightEnd] = [direction - ARROW_HEAD_ANGLE, direction + ARROW_HEAD_ANGLE].map(
        (angle) =>
            `${(tipX + headLength * Math.cos(angle)).toFixed(1)} ${(tipY + headLength * Math.sin(angle)).toFixed(1)}`,
    );
    return `M${tailX} ${tailY}L${tipX} ${tipY}M${leftEnd}L${tipX} ${tipY}L${rightEnd}`;
};
