import { useState } from 'react';

import type { MarkKind } from '@/domain/marks/mark';

import type { DrawingTool } from './stroke';

// In screen points.
export const MIN_BRUSH_SIZE = 4;
export const MAX_BRUSH_SIZE = 72;
const DEFAULT_BRUSH_SIZE = 28;

export type CanvasTools = {
    tool: DrawingTool;
    /** While true, one pointer pans and nothing draws. */
    isMoving: boolean;
    isResizingBrush: boolean;
    selectKind: (kind: MarkKind) => void;
    setBrushSize: (size: number) => void;
    setIsResizingBrush: (isResizing: boolean) => void;
    toggleMoving: () => void;
};

export const useCanvasTools = (): CanvasTools => {
    const [kind, setKind] = useState<MarkKind>('brush');
    const [size, setBrushSize] = useState(DEFAULT_BRUSH_SIZE);
    const [isMoving, setIsMoving] = useState(false);
    const [isResizingBrush, setIsResizingBrush] = useState(false);

    return {
        tool: { kind, size },
        isMoving,
        isResizingBrush,
        selectKind: (selectedKind) => {
            setKind(selectedKind);
            setIsMoving(false);
        },
        setBrushSize,
        setIsResizingBrush,
        toggleMoving: () => setIsMoving(!isMoving),
    };
};
