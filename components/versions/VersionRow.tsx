import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { getVersionName, getVersionTitle } from '@/domain/projects/versions';
import type { Version } from '@/domain/records/version';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

const VersionRow = ({ version }: { version: Version }): ReactNode => {
    const router = useRouter();
    const { isWide } = useWindowLayout();
    const { restoredFromNumber } = version;
    const byline = joinDetails(version.authorName, formatDay(version.createdAt));

    return (
        <PressableSurface
            label={getVersionName(version)}
            accessibilityHint={joinDetails(version.note, byline)}
            onPress={() => router.push(`/versions/${version.id}`)}
            style={styles.row}
        >
            <StoredImageView image={version.image} style={[styles.thumbnail, isWide && styles.wideThumbnail]} />
            <View style={styles.text}>
                <AppText variant="label" color="link" numberOfLines={1}>
                    {joinDetails(getVersionName(version), restoredFromNumber !== null && `from v${restoredFromNumber}`)}
                </AppText>
                <AppText variant={isWide ? 'headline' : 'bodyStrong'} numberOfLines={2}>
                    {getVersionTitle(version)}
                </AppText>
                {isWide && version.note !== '' && (
                    <AppText color="textSecondary" numberOfLines={2}>
                        {version.prompt}
                    </AppText>
                )}
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {byline}
                </AppText>
            </View>
            <ChevronRight size={sizes.icon} color={colors.textSecondary} />
        </PressableSurface>
    );
};

export default memo(VersionRow);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    thumbnail: { width: 112, height: 84, borderRadius: radii.control },
    wideThumbnail: { width: 200, height: 150, marginRight: spacing.xs },
    text: { flex: 1, gap: 2 },
});
