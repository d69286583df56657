import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

import ScrollPage from './ScrollPage';

type TwoColumnPageProps = { header?: ReactNode; firstColumn: ReactNode; secondColumn: ReactNode };

/** A scrolling page whose columns sit side by side in a wide window and stack in a narrow one. */
const TwoColumnPage = ({ header, firstColumn, secondColumn }: TwoColumnPageProps): ReactNode => {
    const { isWide } = useWindowLayout();
    const columnStyle = [styles.stack, isWide && styles.wideColumn];
    return (
        <ScrollPage isFullWidth>
            {header}
            <View style={isWide ? styles.row : styles.stack}>
                <View style={columnStyle}>{firstColumn}</View>
                {!!secondColumn && <View style={columnStyle}>{secondColumn}</View>}
            </View>
        </ScrollPage>
    );
};

export default TwoColumnPage;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl },
    stack: { gap: spacing.lg },
    wideColumn: { flex: 1 },
});
