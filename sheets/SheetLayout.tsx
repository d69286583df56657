import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import AppText from '@/components/primitives/AppText';
import IconTile from '@/components/primitives/IconTile';
import { useSetDismissPolicy } from '@/context/sheets';
import { spacing } from '@/theme/tokens';

type SheetLayoutProps = PropsWithChildren<{
    title: string;
    text?: string;
    icon?: LucideIcon;
    /** Pass false when only the sheet's own buttons may close it. */
    isDismissible?: boolean;
    /** While true, a swipe down or Android's Back asks before it discards the input. */
    hasUnsavedInput?: boolean;
}>;

const SheetLayout = ({
    title,
    text,
    icon,
    isDismissible = true,
    hasUnsavedInput = false,
    children,
}: SheetLayoutProps): ReactNode => {
    const setDismissPolicy = useSetDismissPolicy();
    useEffect(() => {
        if (!isDismissible) setDismissPolicy('block');
        else setDismissPolicy(hasUnsavedInput ? 'confirm' : 'allow');
    }, [isDismissible, hasUnsavedInput, setDismissPolicy]);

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
