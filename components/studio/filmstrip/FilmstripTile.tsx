import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import StoredImageView from '@/components/media/StoredImageView';
import PressableSurface from '@/components/primitives/PressableSurface';
import StatusBadge from '@/components/primitives/StatusBadge';
import type { StoredImage } from '@/domain/records/storedImage';
import { colors, radii, spacing } from '@/theme/tokens';

export const FILMSTRIP_TILE_WIDTH = 108;

type FilmstripTileProps = PropsWithChildren<{
    /** The accessible name. */
    label: string;
    image?: StoredImage;
    badge?: string;
    isSelected?: boolean;
    onPress: () => void;
}>;

const FilmstripTile = ({ image, badge, isSelected = false, children, ...props }: FilmstripTileProps): ReactNode => (
    <PressableSurface {...props} aria-selected={isSelected} style={[styles.tile, isSelected && styles.selected]}>
        <View style={styles.face}>
            {image && <StoredImageView image={image} style={StyleSheet.absoluteFill} />}
            {badge !== undefined && <StatusBadge label={badge} tone="overlay" style={styles.badge} />}
            {children}
        </View>
    </PressableSurface>
);

export default FilmstripTile;

const styles = StyleSheet.create({
    tile: {
        width: FILMSTRIP_TILE_WIDTH,
        height: 84,
        padding: 2,
        borderWidth: 2,
        borderColor: colors.page,
        borderRadius: radii.card,
    },
    selected: { borderColor: colors.link },
    face: {
        flex: 1,
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.control,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
});
