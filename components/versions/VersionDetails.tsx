import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import { getVersionName, isHeadingNote } from '@/domain/projects/versions';
import type { Version } from '@/domain/records/version';
import { useVersionQuery } from '@/hooks/queries/useVersionQuery';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatDayAndTime } from '@/util/dates';
import { joinDetails } from '@/util/text';

const VersionDetails = ({ version }: { version: Version }): ReactNode => {
    const parentVersion = useVersionQuery(version.parentVersionId).data;
    const title = version.note || getVersionName(version);
    const relation = version.restoredFromNumber === null ? 'Continued' : 'Restored';

    return (
        <View style={styles.details}>
            <AppText variant={isHeadingNote(title) ? 'heading' : 'bodyStrong'}>{title}</AppText>
            <View style={styles.byline}>
                <InitialsAvatar name={version.authorName} />
                <View style={styles.bylineText}>
                    <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                        {joinDetails(version.authorName, formatDayAndTime(version.createdAt))}
                    </AppText>
                    {parentVersion && (
                        <AppText variant="caption" color="textSecondary">
                            {`${relation} from version ${parentVersion.number}`}
                        </AppText>
                    )}
                </View>
            </View>
            {version.prompt !== '' && (
                <View style={styles.prompt}>
                    <AppText variant="label" color="textSecondary">
                        Prompt
                    </AppText>
                    <AppText selectable>{version.prompt}</AppText>
                </View>
            )}
        </View>
    );
};

export default VersionDetails;

const styles = StyleSheet.create({
    details: { gap: spacing.md },
    byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    bylineText: { flex: 1 },
    prompt: { gap: 2, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
});
