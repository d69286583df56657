import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import InlineNotice from '@/components/primitives/InlineNotice';
import type { Tone } from '@/components/primitives/StatusBadge';
import { radii, shadows, sizes, spacing } from '@/theme/tokens';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const createToastRenderer = (tone: Tone, icon: LucideIcon): ToastConfig[string] =>
    function renderToast({ text1, isVisible }) {
        return (
            isVisible && (
                <View style={styles.toast}>
                    <InlineNotice tone={tone} icon={icon} text={text1 ?? ''} />
                </View>
            )
        );
    };

const TOAST_CONFIG: ToastConfig = {
    info: createToastRenderer('info', Info),
    success: createToastRenderer('success', Check),
    error: createToastRenderer('danger', CircleAlert),
};

/** Mounted in the sheet overlay, so that a toast shows above an open sheet. It clears the tab bar and a footer. */
const ToastHost = (): ReactNode => {
    const { top, bottom } = useSafeAreaInsets();
    const isMotionReduced = useReducedMotion();
    return (
        <TrueSheetOverlay>
            <Toast
                config={TOAST_CONFIG}
                animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
                topOffset={top + sizes.header + spacing.lg}
                bottomOffset={bottom + sizes.tabBar + spacing.xl}
            />
        </TrueSheetOverlay>
    );
};

export default ToastHost;

const styles = StyleSheet.create({
    toast: { width: '92%', maxWidth: sizes.formWidth, borderRadius: radii.card, boxShadow: shadows.floating },
});
