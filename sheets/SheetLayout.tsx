import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import AppText from '@/components/primitives/AppText';
import IconTile from '@/components/primitives/IconTile';
import { useSetSheetDismissible } from '@/context/sheets';
import { spacing } from '@/theme/tokens';

type SheetLayoutProps = PropsWithChildren<{
    title: string;
    text?: string;
    icon?: LucideIcon;
    /** Pass false while the sheet holds typed text, so that a stray swipe cannot discard it. */
    isDismissible?: boolean;
}>;

const SheetLayout = ({ title, text, icon, isDismissible = true, children }: SheetLayoutProps): ReactNode => {
    const setIsDismissible = useSetSheetDismissible();
    useEffect(() => setIsDismissible(isDismissible), [isDismissible, setIsDismissible]);

    return (
        <View style={styles.sheet}>
            {icon && <IconTile icon={icon} />}
            <View style={styles.heading}>
                <AppText variant="heading" numberOfLines={3}>
                    {title}
                </AppText>
                {!!text && <AppText color="textSecondary">{text}</AppText>}
            </View>
            {children}
        </View>
    );
};

export default SheetLayout;

const styles = StyleSheet.create({ sheet: { gap: spacing.lg }, heading: { gap: spacing.sm } });
