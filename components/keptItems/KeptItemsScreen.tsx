import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';

import ActionButton from '@/components/primitives/ActionButton';
import IconButton from '@/components/primitives/IconButton';
import MessageView from '@/components/primitives/MessageView';
import PressableSurface from '@/components/primitives/PressableSurface';
import DetailScreen from '@/components/shell/DetailScreen';
import RecordList from '@/components/shell/RecordList';
import { useOpenSheet } from '@/context/sheets';
import type { KeptItem } from '@/domain/keptItems';
import { useKeepState } from '@/hooks/queries/useKeepState';
import { useKeptItemsQuery } from '@/hooks/queries/useKeptItemsQuery';
import KeepSheet from '@/sheets/KeepSheet';
import { colors, radii, spacing } from '@/theme/tokens';

import { countKeptItems, describeKeepState } from './keepText';
import KeptItemDetails from './KeptItemDetails';

const KeptItemRow = ({ item }: { item: KeptItem }): ReactNode => {
    const router = useRouter();
    const openSheet = useOpenSheet();
    const state = useKeepState(item);
    return (
        <View style={styles.row}>
            <PressableSurface
                label={item.name}
                accessibilityHint={describeKeepState(state)}
                onPress={() => router.push(`/${item.collectionName}/${item.id}`)}
                style={styles.details}
            >
                <KeptItemDetails item={item} />
            </PressableSurface>
            <IconButton
                label={`Download options for ${item.name}`}
                icon={Ellipsis}
                variant="plain"
                onPress={() => openSheet((close) => <KeepSheet item={item} onClose={close} />)}
            />
        </View>
    );
};

const KeptItemsScreen = (): ReactNode => {
    const router = useRouter();
    const result = useKeptItemsQuery();

    return (
        <DetailScreen title="On this device" subtitle={result.data?.length ? countKeptItems(result.data) : undefined}>
            <RecordList
                result={result}
                skeletonStyle={styles.skeleton}
                renderItem={(item) => <KeptItemRow item={item} />}
                empty={
                    <MessageView
                        icon={Download}
                        title="Nothing kept yet"
                        text="Open a project or a moodboard and tap the download button to present it with no signal."
                        action={<ActionButton label="Browse projects" onPress={() => router.dismissTo('/')} />}
                    />
                }
            />
        </DetailScreen>
    );
};

export default KeptItemsScreen;

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    details: { flex: 1 },
    skeleton: { height: spacing.xxl * 3 },
});
