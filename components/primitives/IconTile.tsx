import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { colors, radii, sizes } from '@/theme/tokens';

const LARGE_SIZE = 80;
const LARGE_ICON_SIZE = 34;

const IconTile = ({ icon: Icon, isLarge = false }: { icon: LucideIcon; isLarge?: boolean }): ReactNode => (
    <View style={[styles.tile, isLarge && styles.large]}>
        <Icon size={isLarge ? LARGE_ICON_SIZE : sizes.iconLarge} color={colors.link} />
    </View>
);

export default IconTile;

const styles = StyleSheet.create({
    tile: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        backgroundColor: colors.tinted,
    },
    large: { width: LARGE_SIZE, height: LARGE_SIZE, borderRadius: radii.sheet },
});
