import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { Easing, useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS, spacing } from '@/theme/tokens';

const COLLAPSE_OFFSET = spacing.xl;

type CollapseState = {
    isCollapsed: boolean;
    /** Animates from 0 to 1 as the header collapses. */
    progress: DerivedValue<number>;
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Collapses a header above a list when the list scrolls down, and expands it when the list is back at its top. */
export const useCollapseOnScroll = ({
    collapseDistance,
    isEnabled,
}: {
    collapseDistance: number;
    isEnabled: boolean;
}): CollapseState => {
    const [isScrolled, setIsScrolled] = useState(false);
    const isCollapsed = isEnabled && isScrolled;
    const progress = useDerivedValue<number>(() =>
        withTiming(isCollapsed ? 1 : 0, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );

    const handleScroll = useCallback(
        ({
            nativeEvent: { contentOffset, contentSize, layoutMeasurement },
        }: NativeSyntheticEvent<NativeScrollEvent>) => {
            // A list that fitted under the collapsed header would jump to its top and expand the header again.
            const staysScrollable = contentSize.height - layoutMeasurement.height > collapseDistance + COLLAPSE_OFFSET;
            if (contentOffset.y <= 0) setIsScrolled(false);
            else if (contentOffset.y > COLLAPSE_OFFSET && staysScrollable) setIsScrolled(true);
        },
        [collapseDistance],
    );
    return { isCollapsed, progress, handleScroll };
};
