import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import AppText from './AppText';

type RowGroupProps = PropsWithChildren<{
    title?: string;
    /** For a group on a sheet or card, which already has the card color. */
    isRaised?: boolean;
}>;

/** Rows on one rounded surface, with dividers between them. */
const RowGroup = ({ title, isRaised = false, children }: RowGroupProps): ReactNode => (
    <View style={styles.section}>
        {title !== undefined && (
            <AppText variant="label" color="textSecondary" role="heading">
                {title}
            </AppText>
        )}
        <View style={[styles.group, isRaised && styles.raised]}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={isValidElement(row) ? row.key : index}>
                    {index > 0 && <View style={[styles.divider, isRaised && styles.raisedDivider]} />}
                    {row}
                </Fragment>
            ))}
        </View>
    </View>
);

export default RowGroup;

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    group: { backgroundColor: colors.card, borderRadius: radii.card, overflow: 'hidden' },
    raised: { backgroundColor: colors.input },
    divider: { height: 1, backgroundColor: colors.divider },
    raisedDivider: { backgroundColor: colors.control },
});
