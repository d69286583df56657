import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import { getClientCaption } from '@/components/clients/clientCaption';
import KeptBadge from '@/components/keptItems/KeptBadge';
import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import StatusBadge from '@/components/primitives/StatusBadge';
import type { LiveRecord } from '@/hooks/live/types';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

import BlankCover from './BlankCover';

export const PROJECT_TILE_MIN_WIDTH = 300;

type ProjectTileProps = { project: LiveRecord<'projects'>; clientName: string | undefined };

const getStateLabel = ({ isDeleting, isSaving, updatedAt }: LiveRecord<'projects'>): string => {
    if (isDeleting) return 'Deleting…';
    return isSaving ? 'Saving…' : formatDay(updatedAt);
};

const ProjectTile = ({ project, clientName }: ProjectTileProps): ReactNode => {
    const router = useRouter();
    return (
        <PressableSurface
            label={project.name}
            accessibilityHint={joinDetails(
                clientName,
                project.status === 'archived' && 'Archived',
                getStateLabel(project),
            )}
            onPress={() => router.push(`/projects/${project.id}`)}
            style={styles.tile}
        >
            <View style={styles.cover}>
                {project.cover ? (
                    <StoredImageView image={project.cover} style={StyleSheet.absoluteFill} />
                ) : (
                    <BlankCover />
                )}
                <View style={styles.badges}>
                    <KeptBadge collectionName="projects" id={project.id} />
                    {project.status === 'archived' && <StatusBadge label="Archived" tone="overlay" />}
                    {project.latestVersionNumber > 0 && (
                        <StatusBadge label={`v${project.latestVersionNumber}`} tone="overlay" />
                    )}
                </View>
            </View>
            <View style={styles.caption}>
                <View style={styles.names}>
                    <AppText variant="headline" numberOfLines={1}>
                        {project.name}
                    </AppText>
                    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                        {getClientCaption(project.clientId, clientName)}
                    </AppText>
                </View>
                <AppText variant="caption" color="textSecondary">
                    {getStateLabel(project)}
                </AppText>
            </View>
        </PressableSurface>
    );
};

export default memo(ProjectTile);

const styles = StyleSheet.create({
    tile: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
    cover: { aspectRatio: 1.6, backgroundColor: colors.input },
    badges: { position: 'absolute', top: spacing.sm, right: spacing.sm, flexDirection: 'row', gap: spacing.xs },
    caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    names: { flex: 1 },
});
