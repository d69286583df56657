import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import Svg, { Circle } from 'react-native-svg';

import IconButton from '@/components/primitives/IconButton';
import { useOpenSheet } from '@/context/sheets';
import type { KeptItemSummary } from '@/domain/keptItems';
import { useKeepState } from '@/hooks/queries/useKeepState';
import KeepSheet from '@/sheets/KeepSheet';
import { colors, sizes } from '@/theme/tokens';

import { describeKeepState } from './keepText';

const STATUS_ICONS = {
    notKept: Download,
    downloading: ArrowDown,
    paused: CirclePause,
    failed: CircleAlert,
    kept: CircleCheck,
};
const RING = { cx: sizes.touchTarget / 2, cy: sizes.touchTarget / 2, r: 16, strokeWidth: 2.5, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

const ProgressRing = ({ fraction }: { fraction: number }): ReactNode => (
    <View aria-hidden style={styles.ring}>
        <Svg width={sizes.touchTarget} height={sizes.touchTarget}>
            <Circle {...RING} stroke={colors.control} />
            <Circle {...RING} stroke={colors.focus} strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]} />
        </Svg>
    </View>
);

const KeepButton = ({ item, variant }: { item: KeptItemSummary; variant?: 'card' | 'overlay' }): ReactNode => {
    const openSheet = useOpenSheet();
    const state = useKeepState(item);

    return (
        <View>
            <IconButton
                label={state.status === 'notKept' ? 'Keep on this device' : describeKeepState(state)}
                icon={STATUS_ICONS[state.status]}
                variant={variant}
                onPress={() => openSheet((close) => <KeepSheet item={item} onClose={close} />)}
            />
            {state.status === 'downloading' && <ProgressRing fraction={state.fraction} />}
        </View>
    );
};

export default KeepButton;

const styles = StyleSheet.create({
    ring: { position: 'absolute', inset: 0, pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
