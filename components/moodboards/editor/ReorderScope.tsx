import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { View } from 'react-native';

import { createRequiredContext } from '@/context/createRequiredContext';
import type { Point } from '@/domain/geometry/vectors';
import type { Frame } from '@/domain/moodboards/frames';

type Reordering = {
    /** The tile under the pointer during a drag. */
    targetId: string | null;
    /** Returns the function that unregisters the tile. */
    registerTile: (id: string, tile: { view: View; groupName: string }) => () => void;
    startDrag: (id: string) => void;
    updateDrag: (pointer: Point) => void;
    endDrag: (id: string, isDropped: boolean) => void;
};

const [ReorderingContext, useReordering] = createRequiredContext<Reordering>('ReorderingContext');

export { useReordering };

const containsPoint = ({ x, y, width, height }: Frame, point: Point): boolean =>
    point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

type ReorderScopeProps = PropsWithChildren<{ onMove: (movedId: string, targetId: string) => void }>;

/** Lets each `ReorderableTile` inside be dropped on another tile of its group, whatever their layout. */
const ReorderScope = ({ onMove, children }: ReorderScopeProps): ReactNode => {
    const [tiles] = useState(() => new Map<string, { view: View; groupName: string }>());
    const [targetFrames] = useState(() => new Map<string, Frame>());
    const [targetId, setTargetId] = useState<string | null>(null);

    const reordering: Reordering = {
        targetId,
        registerTile: (id, tile) => {
            tiles.set(id, tile);
            return () => tiles.delete(id);
        },
        startDrag: (draggedId) => {
            targetFrames.clear();
            tiles.forEach(({ view, groupName }, id) => {
                if (id === draggedId || groupName !== tiles.get(draggedId)?.groupName) return;
                view.measureInWindow((x, y, width, height) => targetFrames.set(id, { x, y, width, height }));
            });
        },
        updateDrag: (pointer) =>
            setTargetId([...targetFrames].find(([, frame]) => containsPoint(frame, pointer))?.[0] ?? null),
        endDrag: (draggedId, isDropped) => {
            if (isDropped && targetId !== null) onMove(draggedId, targetId);
            setTargetId(null);
        },
    };
    return <ReorderingContext value={reordering}>{children}</ReorderingContext>;
};

export default ReorderScope;
