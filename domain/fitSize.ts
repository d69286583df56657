export type Size = { width: number; height: number };

/** The largest size with the aspect ratio of `size` that fits in `bounds`. */
export const fitSize = (size: Size, bounds: Size): Size => {
    const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
    return { width: size.width * scale, height: size.height * scale };
};
