import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE, sizes, spacing } from '@/theme/tokens';

type WindowLayout = {
    width: number;
    height: number;
    isWide: boolean;
    isLandscape: boolean;
    margin: number;
    hasLargeText: boolean;
};

/** Layout follows the window. What a user may do follows `deviceClass`, never this. */
export const useWindowLayout = (): WindowLayout => {
    const { width, height, fontScale } = useWindowDimensions();
    const isWide = width >= sizes.wideWindow;
    return {
        width,
        height,
        isWide,
        isLandscape: width > height,
        margin: isWide ? spacing.xl : spacing.lg,
        hasLargeText: fontScale >= LARGE_FONT_SCALE,
    };
};
