import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

/** Outlines its parent: solid for the selection, dashed for where a dragged tile would land. */
const SelectionRing = ({ isDashed = false }: { isDashed?: boolean }): ReactNode => (
    <View style={[StyleSheet.absoluteFill, styles.ring, isDashed && styles.dashed]} />
);

export default SelectionRing;

const styles = StyleSheet.create({
    ring: { borderWidth: 3, borderColor: colors.focus, borderRadius: radii.card, pointerEvents: 'none' },
    dashed: { borderStyle: 'dashed', borderColor: colors.text, backgroundColor: colors.focusRing },
});
