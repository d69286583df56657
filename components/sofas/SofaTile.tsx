import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import OwnerBadge from '@/components/workspaces/OwnerBadge';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SofaConfig } from '@/domain/records/sofaConfig';
import { describeModel, formatSofaSize } from '@/domain/sofas/describeSofa';
import { colors, radii, spacing } from '@/theme/tokens';
import { joinDetails } from '@/util/text';

import SofaDrawing from './SofaDrawing';

export const SOFA_TILE_ASPECT_RATIO = 4 / 3;
const MAX_SCALE = 0.8;

const SofaTile = ({ sofa }: { sofa: SofaConfig }): ReactNode => {
    const router = useRouter();
    const { unitSystem } = useCurrentWorkspace().profile;
    const details = joinDetails(formatSofaSize(sofa, unitSystem), describeModel(sofa));
    return (
        <PressableSurface
            label={sofa.name}
            accessibilityHint={details}
            onPress={() => router.push(`/sofas/${sofa.id}`)}
            style={styles.tile}
        >
            <SofaDrawing design={sofa} maxScale={MAX_SCALE} />
            <View>
                <View style={styles.titleRow}>
                    <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                        {sofa.name}
                    </AppText>
                    <View style={styles.owner}>
                        <OwnerBadge ownerId={sofa.ownerId} />
                    </View>
                </View>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {details}
                </AppText>
            </View>
        </PressableSurface>
    );
};

export default SofaTile;

const styles = StyleSheet.create({
    tile: {
        aspectRatio: SOFA_TILE_ASPECT_RATIO,
        gap: spacing.md,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { flex: 1 },
    owner: { maxWidth: '45%' },
});
