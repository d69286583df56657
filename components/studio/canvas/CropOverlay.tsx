import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/fitSize';
import { getCropRectangle, type AspectRatio } from '@/domain/marks/aspectRatio';
import { colors } from '@/theme/tokens';

/** Dims the parts of the image that `aspect` leaves out. */
const CropOverlay = ({ imageSize, aspect }: { imageSize: Size; aspect: AspectRatio }): ReactNode => {
    const crop = getCropRectangle(imageSize, aspect);
    const isNarrower = crop.width < imageSize.width;
    if (!isNarrower && crop.height === imageSize.height) return null;

    const keptFraction = isNarrower ? crop.width / imageSize.width : crop.height / imageSize.height;
    return (
        <View style={[styles.overlay, isNarrower && styles.row]}>
            <View style={styles.scrim} />
            <View style={[styles.frame, { flexBasis: `${keptFraction * 100}%` }]} />
            <View style={styles.scrim} />
        </View>
    );
};

export default CropOverlay;

const styles = StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    row: { flexDirection: 'row' },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: { borderWidth: 1, borderColor: colors.text },
});
