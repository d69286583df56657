export type Rectangle = { x: number; y: number; width: number; height: number };

export const insetRectangle = ({ x, y, width, height }: Rectangle, inset: number): Rectangle => ({
    x: x + inset,
    y: y + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
});
