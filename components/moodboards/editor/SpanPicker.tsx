import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from 'es-toolkit';

import PressableSurface from '@/components/primitives/PressableSurface';
import { COLLAGE_COLUMN_COUNT, MAX_COLLAGE_ROW_SPAN } from '@/domain/moodboards/limits';
import type { CellSpan } from '@/domain/moodboards/packCollage';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

/** A miniature of the collage grid. Pressing a cell sizes the tile to reach that cell. */
const SpanPicker = ({ span, onChange }: { span: CellSpan; onChange: (span: CellSpan) => void }): ReactNode => (
    <View role="radiogroup" aria-label="Size" style={styles.grid}>
        {range(1, MAX_COLLAGE_ROW_SPAN + 1).map((rowSpan) => (
            <View key={rowSpan} style={styles.row}>
                {range(1, COLLAGE_COLUMN_COUNT + 1).map((columnSpan) => (
                    <PressableSurface
                        key={columnSpan}
                        label={`${columnSpan} wide, ${rowSpan} high`}
                        role="radio"
                        aria-checked={columnSpan === span.columnSpan && rowSpan === span.rowSpan}
                        onPress={() => onChange({ columnSpan, rowSpan })}
                        style={[
                            styles.cell,
                            columnSpan <= span.columnSpan && rowSpan <= span.rowSpan && styles.covered,
                        ]}
                    />
                ))}
            </View>
        ))}
    </View>
);

export default SpanPicker;

const styles = StyleSheet.create({
    grid: { gap: spacing.xs },
    row: { flexDirection: 'row', gap: spacing.xs },
    cell: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        borderRadius: radii.control,
        backgroundColor: colors.control,
    },
    covered: { backgroundColor: colors.accent },
});
