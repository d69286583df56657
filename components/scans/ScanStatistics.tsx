import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import AppText from '@/components/primitives/AppText';
import InlineNotice from '@/components/primitives/InlineNotice';
import type { UnitSystem } from '@/domain/records/user';
import { OPENING_NAMES } from '@/domain/scans/measureScan';
import type { OpeningType, RoomData } from '@/domain/scans/roomData';
import { formatLength } from '@/domain/units';
import { spacing } from '@/theme/tokens';

const EQUAL_HEIGHT_TOLERANCE_M = 0.02;

type ScanStatisticsProps = { roomData: RoomData; unitSystem: UnitSystem };

const describeCount = (count: number, name: string) => ({
    value: String(count),
    label: count === 1 ? name : `${name}s`,
});

const ScanStatistics = ({ roomData, unitSystem }: ScanStatisticsProps): ReactNode => {
    const describeOpenings = (type: OpeningType) =>
        describeCount(roomData.openings.filter((opening) => opening.type === type).length, OPENING_NAMES[type]);
    const heights = roomData.walls.map(({ heightM }) => heightM);
    const maxHeightM = Math.max(...heights);
    const isHeightUniform = maxHeightM - Math.min(...heights) < EQUAL_HEIGHT_TOLERANCE_M;
    const statistics = [
        describeCount(roomData.walls.length, 'Wall'),
        describeOpenings('door'),
        describeOpenings('window'),
        { value: formatLength(maxHeightM, unitSystem), label: isHeightUniform ? 'Height' : 'Max. height' },
    ];

    return (
        <View style={styles.header}>
            <View style={styles.statistics}>
                {statistics.map(({ value, label }) => (
                    <View key={label} accessible style={styles.statistic}>
                        <AppText variant="headline" isTabular>
                            {value}
                        </AppText>
                        <AppText variant="caption" color="textSecondary">
                            {label}
                        </AppText>
                    </View>
                ))}
            </View>
            {roomData.isFloorAreaEstimated && (
                <InlineNotice
                    tone="warning"
                    icon={TriangleAlert}
                    text="The area is an estimate: part of the floor's outline has no wall."
                />
            )}
        </View>
    );
};

export default ScanStatistics;

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingBottom: spacing.md },
    statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    statistic: { flexGrow: 1 },
});
