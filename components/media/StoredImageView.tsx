import { useEffect, type ReactNode } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

import { Image, type ImageStyle } from 'expo-image';

import { useIsOffline } from '@/context/connection';
import { getImageKey, type ImageVariant, type StoredImage } from '@/domain/records/storedImage';
import { useImageUriQuery } from '@/hooks/queries/useImageUriQuery';
import { colors, MOTION_DURATION_MS } from '@/theme/tokens';

type StoredImageViewProps = {
    image: StoredImage;
    /** Lists use the thumbnail; a screen about one image uses the preview. */
    variant?: ImageVariant;
    contentFit?: 'cover' | 'contain';
    /** The accessible name. Leave it out when the surrounding control has one. */
    label?: string;
    /** For a sharper copy laid over another one: nothing is drawn until it has loaded. */
    isOverlay?: boolean;
    style?: StyleProp<ImageStyle>;
};

/** Fades in from the placeholder. When a larger variant is unavailable, as it can be offline, shows the thumbnail. */
const StoredImageView = ({
    image,
    variant = 'thumbnail',
    contentFit = 'cover',
    label,
    isOverlay = false,
    style,
}: StoredImageViewProps): ReactNode => {
    const isOffline = useIsOffline();
    const storageKey = getImageKey(image, variant);
    const { data: uri, failureCount, isError, refetch } = useImageUriQuery(storageKey);
    const thumbnailUri = useImageUriQuery(image.thumbnailKey, { isEnabled: failureCount > 0 }).data;
    const fallbackSource = thumbnailUri ? { uri: thumbnailUri, cacheKey: image.thumbnailKey } : null;

    const hasFailedOffline = isError && isOffline;
    useEffect(() => {
        if (hasFailedOffline) return () => void refetch();
    }, [hasFailedOffline, refetch]);

    if (isOverlay && !uri) return null;

    return (
        <Image
            source={uri ? { uri, cacheKey: storageKey } : fallbackSource}
            recyclingKey={storageKey}
            placeholder={isOverlay ? null : { thumbhash: image.placeholderHash }}
            contentFit={contentFit}
            placeholderContentFit={contentFit}
            transition={MOTION_DURATION_MS}
            accessible={label !== undefined}
            accessibilityLabel={label ?? ''}
            draggable={false}
            style={[contentFit === 'cover' && styles.surface, style]}
        />
    );
};

export default StoredImageView;

const styles = StyleSheet.create({ surface: { backgroundColor: colors.input } });
