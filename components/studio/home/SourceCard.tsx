import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import type { Asset } from '@/domain/records/asset';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { colors, radii, spacing } from '@/theme/tokens';

export const SOURCE_CARD_WIDTH = 240;

type SourceCardProps = PropsWithChildren<{
    /** Null when the image has been deleted, undefined while it loads. */
    asset: Asset | null | undefined;
    /** Starts the accessible name. */
    kindName: string;
    caption: string;
}>;

/** Opens an image in the Studio. Its children are drawn over the image. */
const SourceCard = ({ asset, kindName, caption, children }: SourceCardProps): ReactNode => {
    const router = useRouter();
    const projectName = useProjectQuery(asset?.projectId ?? null).data?.name;
    const title = asset === null ? 'Image deleted' : (projectName ?? kindName);

    return (
        <PressableSurface
            label={`${kindName}: ${title}`}
            accessibilityHint={caption}
            isDisabled={!asset}
            onPress={() => router.push(`/studio/${asset?.id}`)}
            style={styles.card}
        >
            <View style={styles.picture}>
                {asset && <StoredImageView image={asset} style={StyleSheet.absoluteFill} />}
                {children}
            </View>
            <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {caption}
                </AppText>
            </View>
        </PressableSurface>
    );
};

export default SourceCard;

const styles = StyleSheet.create({
    card: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
    picture: { aspectRatio: 3 / 2, backgroundColor: colors.input },
    text: { padding: spacing.md },
});
