import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import AppText from '@/components/primitives/AppText';
import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import PressableSurface from '@/components/primitives/PressableSurface';
import OwnerBadge from '@/components/workspaces/OwnerBadge';
import type { LiveRecord } from '@/hooks/live/types';
import { colors, radii, spacing } from '@/theme/tokens';

const ClientTile = ({ client }: { client: LiveRecord<'clients'> }): ReactNode => {
    const router = useRouter();
    const details = client.isSaving ? 'Saving…' : (client.contact ?? 'No contact');
    return (
        <PressableSurface
            label={client.name}
            accessibilityHint={details}
            onPress={() => router.push(`/clients/${client.id}`)}
            style={styles.tile}
        >
            <InitialsAvatar name={client.name} isLarge />
            <View style={styles.text}>
                <AppText variant="headline" numberOfLines={1}>
                    {client.name}
                </AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {details}
                </AppText>
            </View>
            <View style={styles.owner}>
                <OwnerBadge ownerId={client.ownerId} />
            </View>
        </PressableSurface>
    );
};

export default ClientTile;

const styles = StyleSheet.create({
    tile: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    text: { flex: 1 },
    owner: { maxWidth: '35%' },
});
