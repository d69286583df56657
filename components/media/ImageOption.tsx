import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import StatusBadge from '@/components/primitives/StatusBadge';
import type { StoredImage } from '@/domain/records/storedImage';
import { colors, radii, spacing } from '@/theme/tokens';

import StoredImageView from './StoredImageView';

type ImageOptionProps = {
    image: StoredImage;
    label: string;
    /** `checkbox` when several can be chosen. */
    role?: 'radio' | 'checkbox';
    badgeText?: string;
    /** The one-based position in an ordered selection. */
    ordinal?: number;
    isSelected: boolean;
    isDisabled?: boolean;
    onPress: () => void;
    /** Sets the width. The height follows. */
    style: StyleProp<ViewStyle>;
};

/** A thumbnail that is one choice of a group. */
const ImageOption = ({ image, badgeText, ordinal, isSelected, style, ...props }: ImageOptionProps): ReactNode => (
    <PressableSurface
        role="radio"
        {...props}
        aria-checked={isSelected}
        style={[styles.option, isSelected && styles.selected, style]}
    >
        <StoredImageView image={image} style={styles.image} />
        {badgeText !== undefined && <StatusBadge label={badgeText} tone="overlay" style={styles.badge} />}
        {ordinal !== undefined && (
            <View style={styles.ordinal}>
                <AppText variant="bodyStrong" isTabular>
                    {ordinal}
                </AppText>
            </View>
        )}
    </PressableSurface>
);

export default ImageOption;

const styles = StyleSheet.create({
    option: { padding: 2, borderWidth: 2, borderColor: colors.pageClear, borderRadius: radii.card },
    selected: { borderColor: colors.link },
    image: { aspectRatio: 4 / 3, borderRadius: radii.control },
    ordinal: {
        position: 'absolute',
        top: spacing.md,
        right: spacing.md,
        minWidth: spacing.xxl,
        minHeight: spacing.xxl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
    badge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs, maxWidth: '90%' },
});
