import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { Easing, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS, spacing } from '@/theme/tokens';

const COLLAPSE_OFFSET = spacing.xl;

type CollapseOptions = {
    /** Identifies the list in view. Another list starts with the header expanded, since it may be too short to scroll. */
    listKey: string;
    collapseDistance: number;
    isEnabled: boolean;
};

type CollapseState = {
    isCollapsed: boolean;
    /** Animates from 0 to 1 as the header collapses. */
    progress: DerivedValue<number>;
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Collapses a header above a list when the list scrolls down, and expands it when the list is back at its top. */
export const useCollapseOnScroll = ({ listKey, collapseDistance, isEnabled }: CollapseOptions): CollapseState => {
    const [scrolledListKey, setScrolledListKey] = useState<string | null>(null);
    const isCollapsed = isEnabled && scrolledListKey === listKey;
    const progress = useDerivedValue<number>(() =>
        withTiming(isCollapsed ? 1 : 0, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );

    const handleScroll = useCallback(
        ({
            nativeEvent: { contentOffset, contentSize, layoutMeasurement },
        }: NativeSyntheticEvent<NativeScrollEvent>) => {
            // A list that fitted under the collapsed header would jump to its top and expand the header again.
            const staysScrollable = contentSize.height - layoutMeasurement.height > collapseDistance + COLLAPSE_OFFSET;
            if (contentOffset.y <= 0) setScrolledListKey(null);
            else if (contentOffset.y > COLLAPSE_OFFSET && staysScrollable) setScrolledListKey(listKey);
        },
        [listKey, collapseDistance],
    );
    return { isCollapsed, progress, handleScroll };
};
