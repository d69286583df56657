import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from 'es-toolkit';

import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import { sizes, spacing } from '@/theme/tokens';

import ScanViewerLayout from './ScanViewerLayout';

const ROW_COUNT = 4;

const ScanViewerSkeleton = (): ReactNode => (
    <ScanViewerLayout
        drawing={<SkeletonBlock style={styles.plan} />}
        panelHeader={null}
        renderList={() => (
            <View style={styles.rows}>
                {range(ROW_COUNT).map((index) => (
                    <SkeletonBlock key={index} style={styles.row} />
                ))}
            </View>
        )}
    />
);

export default ScanViewerSkeleton;

const styles = StyleSheet.create({
    plan: { flex: 1, margin: spacing.xxl },
    rows: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    row: { height: sizes.row },
});
