import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import type { QueryResult } from '@/hooks/live/types';
import { sizes } from '@/theme/tokens';

import SofaPanes from './SofaPanes';

/** A sofa screen whose record is loading, unavailable or deleted. */
const SofaStateScreen = ({ title, result }: { title: string; result: QueryResult<unknown> }): ReactNode => (
    <DetailScreen title={title}>
        <QueryStateView
            result={result}
            skeleton={
                <SofaPanes
                    stage={<SkeletonBlock style={styles.stage} />}
                    heading={<SkeletonBlock style={styles.heading} />}
                    details={<SkeletonBlock style={styles.details} />}
                />
            }
        />
    </DetailScreen>
);

export default SofaStateScreen;

const styles = StyleSheet.create({
    stage: { flex: 1 },
    heading: { height: sizes.row },
    details: { height: 3 * sizes.row },
});
