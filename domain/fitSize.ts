export type Size = { width: number; height: number };

/** The largest size with the aspect ratio of `size` that fits in `bounds`. */
export const fitSize = (size: Size, bounds: Size): Size => {
    const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
    return { width: size.width * scale, height: size.height * scale };
};

/** The largest size with the proportions of `size` whose longest side is at most `maxSidePx`. Never enlarges. */
export const limitSize = ({ width, height }: Size, maxSidePx: number): Size => {
    const scale = Math.min(1, maxSidePx / Math.max(width, height));
    return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
};
