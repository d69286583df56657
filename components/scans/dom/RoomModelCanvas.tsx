'use dom';

import { useEffect, useEffectEvent, useMemo, useRef, type PointerEvent, type ReactNode } from 'react';

import type { DOMProps } from 'expo/dom';

import type { StoryPlan } from '@/domain/scans/plan/storyPlan';
import { modelColors } from '@/theme/scanColors';

import { createRoomScene, type RoomScene, type SceneOptions } from './createRoomScene';

const MAX_TAP_DISTANCE_PX = 6;

export type RoomModelCanvasProps = SceneOptions & {
    /**
     * A `StoryPlan` as URI-encoded JSON. The web view receives new copies of all props on any change, and a string stays
     * equal. react-native-webview pastes the props into a template literal, which corrupts a string that has quotes.
     */
    encodedPlan: string;
    /** Turning true causes one call of `onSnapshot`. */
    isSnapshotRequested: boolean;
    onSnapshot: (jpegDataUri: string) => Promise<void>;
    onSelectWall: (wallId: string | null) => Promise<void>;
    onStatusChange: (status: 'ready' | 'failed') => Promise<void>;
    dom?: DOMProps;
};

/** Runs in a web view on iOS and Android, and inline in a browser. */
const RoomModelCanvas = (props: RoomModelCanvasProps): ReactNode => {
    const { encodedPlan, selectedWallId, hasFurniture, isSnapshotRequested, onSnapshot, onSelectWall, onStatusChange } =
        props;
    const plan = useMemo(() => JSON.parse(decodeURIComponent(encodedPlan)) as StoryPlan, [encodedPlan]);
    const containerRef = useRef<HTMLDivElement>(null);
    const sceneRef = useRef<RoomScene>(null);
    const pointerStart = useRef({ x: 0, y: 0 });

    const reportStatus = useEffectEvent(onStatusChange);
    useEffect(() => {
        if (containerRef.current === null) return;
        try {
            const scene = createRoomScene(containerRef.current, plan);
            sceneRef.current = scene;
            void reportStatus('ready');
            return scene.dispose;
        } catch (error) {
            console.warn('createRoomScene failed', error);
            sceneRef.current = null;
            void reportStatus('failed');
        }
    }, [plan]);

    useEffect(
        () => sceneRef.current?.setOptions({ selectedWallId, hasFurniture }),
        [plan, selectedWallId, hasFurniture],
    );

    const reportSnapshot = useEffectEvent(onSnapshot);
    useEffect(() => {
        if (isSnapshotRequested && sceneRef.current !== null) void reportSnapshot(sceneRef.current.takeSnapshot());
    }, [isSnapshotRequested]);

    const handlePointerUp = ({ clientX, clientY, isPrimary, nativeEvent }: PointerEvent): void => {
        const travel = Math.hypot(clientX - pointerStart.current.x, clientY - pointerStart.current.y);
        if (!isPrimary || travel > MAX_TAP_DISTANCE_PX || sceneRef.current === null) return;
        void onSelectWall(sceneRef.current.findWallId(nativeEvent.offsetX, nativeEvent.offsetY));
    };

    return (
        <div
            ref={containerRef}
            role="img"
            aria-label="3D model"
            onPointerDown={({ clientX, clientY }) => (pointerStart.current = { x: clientX, y: clientY })}
            onPointerUp={handlePointerUp}
            style={{ position: 'absolute', inset: 0, overflow: 'hidden', background: modelColors.background }}
        />
    );
};

export default RoomModelCanvas;
