import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sparkles from 'lucide-react-native/icons/sparkles';

import AppText from '@/components/primitives/AppText';
import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import PressableSurface from '@/components/primitives/PressableSurface';
import { useCurrentWorkspace } from '@/context/workspace';
import { useCreditBalance } from '@/hooks/queries/useCreditBalance';
import { useWorkspaceQuery } from '@/hooks/queries/useWorkspaceQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';
import { formatCount } from '@/util/text';

import LintelLogo from './LintelLogo';

const MAX_WORKSPACE_NAME_WIDTH = 280;

const FloatingHeader = (): ReactNode => {
    const router = useRouter();
    const { workspaceId, profile } = useCurrentWorkspace();
    const workspaceName = useWorkspaceQuery(workspaceId).data?.name ?? '';
    const creditBalance = useCreditBalance();
    const { isWide } = useWindowLayout();

    return (
        <View style={styles.bar}>
            <View style={styles.logo}>
                <LintelLogo />
            </View>
            {isWide && creditBalance !== undefined && (
                <PressableSurface
                    label={formatCount(creditBalance, 'credit')}
                    onPress={() => router.push('/account/credits')}
                    style={styles.control}
                >
                    <View style={styles.credits}>
                        <Sparkles size={sizes.iconSmall} color={colors.text} />
                        <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                            {formatCount(creditBalance, 'credit')}
                        </AppText>
                    </View>
                </PressableSurface>
            )}
            <PressableSurface
                label={`Switch workspace, now ${workspaceName}`}
                onPress={() => router.push('/workspaces')}
                style={[styles.control, styles.shrinking, { maxWidth: MAX_WORKSPACE_NAME_WIDTH }]}
            >
                <AppText
                    variant="label"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.shrinking}
                >
                    {workspaceName}
                </AppText>
                <View>
                    <ChevronDown size={sizes.icon} color={colors.text} />
                </View>
            </PressableSurface>
            <PressableSurface label="Your account" onPress={() => router.push('/account')} style={styles.control}>
                <InitialsAvatar name={profile.name} />
            </PressableSurface>
        </View>
    );
};

export default FloatingHeader;

const styles = StyleSheet.create({
    bar: {
        height: sizes.header,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        marginHorizontal: spacing.sm,
        marginBottom: spacing.xs,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.accent,
    },
    logo: { flexGrow: 1, marginRight: spacing.lg },
    control: {
        minWidth: sizes.touchTarget,
        height: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
    },
    shrinking: { flexShrink: 1 },
    credits: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        marginRight: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.control,
        backgroundColor: colors.accentDark,
    },
});
