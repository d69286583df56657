export type Interval = { from: number; to: number };

/** The parts of `whole` that no interval of `removed` covers, in ascending order. */
export const subtractIntervals = (whole: Interval, removed: Interval[]): Interval[] => {
    const remainders: Interval[] = [];
    let position = whole.from;
    for (const { from, to } of [...removed].sort((a, b) => a.from - b.from)) {
        const gapEnd = Math.min(from, whole.to);
        if (gapEnd > position) remainders.push({ from: position, to: gapEnd });
        position = Math.max(position, to);
    }
    if (position < whole.to) remainders.push({ from: position, to: whole.to });
    return remainders;
};
