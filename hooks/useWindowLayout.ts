import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

type WindowLayout = { width: number; height: number; isWide: boolean; isLandscape: boolean; margin: number };

/** Layout follows the window. What a user may do follows `deviceClass`, never this. */
export const useWindowLayout = (): WindowLayout => {
    const { width, height } = useWindowDimensions();
    const isWide = width >= sizes.wideWindow;
    return { width, height, isWide, isLandscape: width > height, margin: isWide ? spacing.xl : spacing.lg };
};
