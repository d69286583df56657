import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Armchair from 'lucide-react-native/icons/armchair';

import StoredImageView from '@/components/media/StoredImageView';
import type { ImageVariant, StoredImage } from '@/domain/records/storedImage';
import { colors, radii, sizes } from '@/theme/tokens';

type CatalogImageProps = { image: StoredImage | undefined; variant?: ImageVariant; label?: string };

/** A square as wide as its parent, with an icon when the item has no image. */
const CatalogImage = ({ image, ...imageProps }: CatalogImageProps): ReactNode => (
    <View style={styles.frame}>
        {image ? (
            <StoredImageView {...imageProps} image={image} style={StyleSheet.absoluteFill} />
        ) : (
            <Armchair size={sizes.iconLarge} color={colors.textSecondary} />
        )}
    </View>
);

export default CatalogImage;

const styles = StyleSheet.create({
    frame: {
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        backgroundColor: colors.input,
        overflow: 'hidden',
    },
});
