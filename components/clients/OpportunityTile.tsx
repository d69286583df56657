import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Calendar from 'lucide-react-native/icons/calendar';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import StatusBadge from '@/components/primitives/StatusBadge';
import OwnerBadge from '@/components/workspaces/OwnerBadge';
import { formatMoney } from '@/domain/clients/money';
import { isOverdue } from '@/domain/clients/stages';
import type { LiveRecord } from '@/hooks/live/types';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatCalendarDate, formatIsoDate } from '@/util/dates';

import { useOpportunityMenu } from './useOpportunityMenu';

type OpportunityTileProps = {
    opportunity: LiveRecord<'opportunities'>;
    subtitle: string;
    currency: string;
    isDisabled?: boolean;
};

const FollowUpBadge = ({ opportunity }: Pick<OpportunityTileProps, 'opportunity'>): ReactNode => {
    if (opportunity.followUpDate === null) return null;
    if (isOverdue(opportunity, formatIsoDate(new Date())))
        return <StatusBadge label="Overdue" tone="warning" icon={Calendar} />;
    return <StatusBadge label={formatCalendarDate(opportunity.followUpDate)} icon={Calendar} />;
};

const OpportunityTile = ({ opportunity, subtitle, currency, isDisabled }: OpportunityTileProps): ReactNode => {
    const { title, valueMinorUnits, ownerId, isSaving } = opportunity;
    const project = useProjectQuery(opportunity.projectId).data;
    const openMenu = useOpportunityMenu({ opportunity, project, currency });
    const valueText = valueMinorUnits === null ? 'No value' : formatMoney(valueMinorUnits, currency);

    return (
        <PressableSurface
            label={title}
            accessibilityHint={`${subtitle}, ${valueText}`}
            isDisabled={isDisabled}
            onPress={openMenu}
            style={styles.tile}
        >
            {project?.cover && <StoredImageView image={project.cover} style={styles.cover} />}
            <View style={styles.content}>
                <View>
                    <AppText variant="bodyStrong" numberOfLines={2}>
                        {title}
                    </AppText>
                    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                        {isSaving ? 'Saving…' : subtitle}
                    </AppText>
                </View>
                <View style={styles.footer}>
                    <AppText variant="headline" color={valueMinorUnits === null ? 'textSecondary' : 'text'} isTabular>
                        {valueText}
                    </AppText>
                    <FollowUpBadge opportunity={opportunity} />
                </View>
                <OwnerBadge ownerId={ownerId} />
            </View>
        </PressableSurface>
    );
};

export default OpportunityTile;

const styles = StyleSheet.create({
    tile: { borderRadius: radii.card, backgroundColor: colors.input, overflow: 'hidden' },
    cover: { aspectRatio: 2.6 },
    content: { gap: spacing.sm, padding: spacing.md },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.xs,
    },
});
