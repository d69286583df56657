import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import StatusBadge from '@/components/primitives/StatusBadge';
import { useCurrentWorkspace } from '@/context/workspace';
import { isolateDirection } from '@/domain/isolateDirection';
import type { LiveRecord } from '@/hooks/live/types';
import { useClientNames } from '@/hooks/queries/useClientNames';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

import { PROJECT_ACTIONS } from './projectSections';

type ProjectHeadingProps = { project: LiveRecord<'projects'>; isStacked: boolean };

const ProjectHeading = ({ project, isStacked }: ProjectHeadingProps): ReactNode => {
    const isOwner = useCurrentWorkspace().userId === project.ownerId;
    const ownerName = useMemberName(project.ownerId);
    const clientName = useClientNames().get(project.clientId);
    const { isWide, height } = useWindowLayout();
    const isLargeWindow = isWide && height > 600;

    return (
        <View style={isStacked ? styles.column : styles.row}>
            <View style={[styles.text, !isStacked && styles.flexible]}>
                {project.status === 'archived' && <StatusBadge label="Archived" tone="warning" />}
                <AppText
                    variant={isLargeWindow ? 'display' : 'heading'}
                    numberOfLines={isLargeWindow && isStacked ? 5 : 2}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {project.name}
                </AppText>
                <AppText
                    variant={isLargeWindow ? 'body' : 'caption'}
                    numberOfLines={2}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {joinDetails(
                        clientName,
                        project.isSaving ? 'Saving…' : formatDay(project.updatedAt),
                        !isOwner && `${isolateDirection(ownerName)}'s project`,
                    )}
                </AppText>
            </View>
            <View style={[styles.actions, isStacked && styles.wrapping]}>
                {PROJECT_ACTIONS.map(({ key, Action }) => (
                    <Action key={key} project={project} />
                ))}
            </View>
        </View>
    );
};

export default ProjectHeading;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
    column: { gap: spacing.lg },
    text: { gap: spacing.xs },
    flexible: { flex: 1 },
    actions: { flexDirection: 'row', gap: spacing.sm },
    wrapping: { flexWrap: 'wrap' },
});
