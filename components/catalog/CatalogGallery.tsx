import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import StoredImageView from '@/components/media/StoredImageView';
import PressableSurface from '@/components/primitives/PressableSurface';
import type { CatalogItem } from '@/domain/records/catalogItem';
import { colors, radii, spacing } from '@/theme/tokens';

import CatalogImage from './CatalogImage';

const THUMBNAIL_SIZE = 64;

const CatalogGallery = ({ item: { name, images } }: { item: CatalogItem }): ReactNode => {
    const [selectedIndex, setSelectedIndex] = useState(0);
    const image = images[selectedIndex];

    return (
        <View style={styles.gallery}>
            {image ? (
                <StoredImageView
                    image={image}
                    variant="preview"
                    contentFit="contain"
                    label={name}
                    style={styles.image}
                />
            ) : (
                <CatalogImage image={undefined} />
            )}
            {images.length > 1 && (
                <View style={styles.thumbnails}>
                    {images.map((thumbnail, index) => (
                        <PressableSurface
                            key={thumbnail.storageKey}
                            label={`Image ${index + 1} of ${images.length}`}
                            aria-selected={index === selectedIndex}
                            onPress={() => setSelectedIndex(index)}
                            style={[styles.thumbnail, index === selectedIndex && styles.selected]}
                        >
                            <CatalogImage image={thumbnail} />
                        </PressableSurface>
                    ))}
                </View>
            )}
        </View>
    );
};

export default CatalogGallery;

const styles = StyleSheet.create({
    gallery: { gap: spacing.sm },
    image: { aspectRatio: 1, borderRadius: radii.card, backgroundColor: colors.card },
    thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    thumbnail: {
        width: THUMBNAIL_SIZE,
        padding: 2,
        borderWidth: 2,
        borderColor: colors.page,
        borderRadius: radii.card + spacing.xs,
    },
    selected: { borderColor: colors.link },
});
