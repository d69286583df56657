import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import OwnerBadge from '@/components/workspaces/OwnerBadge';
import { STAGE_LABELS } from '@/domain/clients/stages';
import type { Client } from '@/domain/records/client';
import { useClientOpportunitiesQuery } from '@/hooks/queries/useClientOpportunitiesQuery';
import { useCurrency } from '@/hooks/queries/useCurrency';
import { colors, radii, spacing } from '@/theme/tokens';

import OpportunityTile from './OpportunityTile';

const OPPORTUNITY_TILE_WIDTH = 244;

/** Everything on a client's screen above their projects. */
const ClientSummary = ({ client }: { client: Client }): ReactNode => {
    const opportunities = useClientOpportunitiesQuery(client.id);
    const currency = useCurrency();

    return (
        <View style={styles.summary}>
            <View style={styles.card}>
                <InitialsAvatar name={client.name} isLarge />
                <View style={styles.details}>
                    <AppText variant="title">{client.name}</AppText>
                    <AppText color={client.contact ? 'link' : 'textSecondary'} selectable>
                        {client.contact ?? 'No contact'}
                    </AppText>
                    <AppText color="textSecondary" selectable>
                        {client.notes || 'No notes'}
                    </AppText>
                    <OwnerBadge ownerId={client.ownerId} />
                </View>
            </View>
            <AppText variant="heading">Opportunities</AppText>
            {opportunities.data?.length === 0 && <AppText color="textSecondary">None with this client yet.</AppText>}
            <View style={styles.opportunities}>
                {currency &&
                    opportunities.data?.map((opportunity) => (
                        <View key={opportunity.id} style={styles.opportunity}>
                            <OpportunityTile
                                opportunity={opportunity}
                                subtitle={STAGE_LABELS[opportunity.stage]}
                                currency={currency}
                            />
                        </View>
                    ))}
            </View>
            {opportunities.hasMore && (
                <ActionButton label="Show more" variant="link" onPress={opportunities.loadMore} />
            )}
            <AppText variant="heading">Projects</AppText>
        </View>
    );
};

export default ClientSummary;

const styles = StyleSheet.create({
    summary: { gap: spacing.md },
    card: {
        flexDirection: 'row',
        gap: spacing.lg,
        marginBottom: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    details: { flex: 1, gap: spacing.sm },
    opportunities: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginBottom: spacing.md },
    opportunity: { width: OPPORTUNITY_TILE_WIDTH },
});
