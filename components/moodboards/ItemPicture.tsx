import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Armchair from 'lucide-react-native/icons/armchair';

import StoredImageView from '@/components/media/StoredImageView';
import type { MoodboardItem } from '@/domain/records/moodboard';
import type { ImageVariant } from '@/domain/records/storedImage';
import { colors, sizes } from '@/theme/tokens';

type ItemPictureProps = { item: MoodboardItem; variant?: ImageVariant; style: StyleProp<ViewStyle> };

/** An item's image or color, filling the box that `style` describes. */
const ItemPicture = ({ item, variant, style }: ItemPictureProps): ReactNode => {
    if (item.type === 'color') return <View style={[styles.swatch, { backgroundColor: item.ref }, style]} />;
    return (
        <View style={[styles.picture, style]}>
            {item.image ? (
                <StoredImageView image={item.image} variant={variant} style={StyleSheet.absoluteFill} />
            ) : (
                <Armchair size={sizes.iconLarge} color={colors.textSecondary} />
            )}
        </View>
    );
};

export default ItemPicture;

const styles = StyleSheet.create({
    // The border keeps a near-black color visible on the dark page.
    swatch: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
    picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.input },
});
