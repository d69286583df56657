import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';

import { Image, type ImageStyle } from 'expo-image';

import { getImageKey, type ImageVariant, type StoredImage } from '@/domain/records/storedImage';
import { useImageUriQuery } from '@/hooks/queries/useImageUriQuery';
import { useRetryOnReconnect } from '@/hooks/useRetryOnReconnect';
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
    const storageKey = getImageKey(image, variant);
    const { data: resolvedUri, failureCount, isError, refetch } = useImageUriQuery(storageKey);
    const [failedUri, setFailedUri] = useState<string | null>(null);
    const hasDownloadFailed = resolvedUri === failedUri;
    const uri = hasDownloadFailed ? undefined : resolvedUri;
    // A thumbnail has no fallback. Observing its query twice would render every image of a list once more.
    const thumbnailUri = useImageUriQuery(variant === 'thumbnail' ? null : image.thumbnailKey, {
        isEnabled: failureCount > 0 || hasDownloadFailed,
    }).data;
    const fallbackSource =
        thumbnailUri && thumbnailUri !== failedUri ? { uri: thumbnailUri, cacheKey: image.thumbnailKey } : null;

    const retryLoad = useCallback(() => void refetch().then(() => setFailedUri(null)), [refetch]);
    useRetryOnReconnect(isError || hasDownloadFailed, retryLoad);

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
            onError={() => setFailedUri(resolvedUri ?? null)}
            style={[contentFit === 'cover' && styles.surface, style]}
        />
    );
};

export default StoredImageView;

const styles = StyleSheet.create({ surface: { backgroundColor: colors.input } });
