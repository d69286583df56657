import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Palette from 'lucide-react-native/icons/palette';

import CatalogImage from '@/components/catalog/CatalogImage';
import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import MessageView from '@/components/primitives/MessageView';
import OptionPicker from '@/components/primitives/OptionPicker';
import PressableSurface from '@/components/primitives/PressableSurface';
import QueryStateView from '@/components/shell/QueryStateView';
import type { CloseSheet } from '@/context/sheets';
import { getItemName, isCollageItem } from '@/domain/moodboards/items';
import type { Reference } from '@/domain/records/jobRequest';
import type { CollageItem, Moodboard } from '@/domain/records/moodboard';
import { useMoodboardsQuery } from '@/hooks/queries/useMoodboardsQuery';
import { spacing } from '@/theme/tokens';

import SheetLayout from './SheetLayout';

type MaterialPickerSheetProps = { /** Its board is shown first. */ projectId: string; onClose: CloseSheet<Reference> };

const listMaterials = ({ items }: Moodboard): CollageItem[] =>
    items.filter(isCollageItem).filter(({ type, isFromScan }) => type === 'material' && !isFromScan);

const BoardMaterials = ({
    boards,
    projectId,
    onClose,
}: MaterialPickerSheetProps & { boards: Moodboard[] }): ReactNode => {
    const [chosenId, setChosenId] = useState<string>();
    const board =
        boards.find(({ id }) => id === chosenId) ??
        boards.find((candidate) => candidate.projectId === projectId) ??
        boards[0];
    if (board === undefined) {
        const text = 'Add materials to a moodboard on the web, and they appear here.';
        return <MessageView icon={Palette} title="No materials yet" text={text} />;
    }

    const pickItem = ({ id: itemId, label, image }: CollageItem): void =>
        onClose({ id: { type: 'moodboardItem', moodboardId: board.id, itemId }, name: label, image });

    return (
        <>
            <OptionPicker
                label="Moodboard"
                isScrollable
                options={boards.map(({ id, title }) => ({ value: id, label: title }))}
                value={board.id}
                onChange={setChosenId}
            />
            <View style={styles.grid}>
                {listMaterials(board).map((item) => (
                    <PressableSurface
                        key={item.id}
                        label={getItemName(item)}
                        onPress={() => pickItem(item)}
                        style={styles.cell}
                    >
                        <CatalogImage image={item.image} />
                        <AppText variant="bodyStrong" numberOfLines={1}>
                            {getItemName(item)}
                        </AppText>
                    </PressableSurface>
                ))}
            </View>
        </>
    );
};

const MaterialPickerSheet = (props: MaterialPickerSheetProps): ReactNode => {
    const result = useMoodboardsQuery();
    return (
        <SheetLayout title="Moodboard materials">
            <QueryStateView result={result}>
                {(boards) => (
                    <BoardMaterials {...props} boards={boards.filter((board) => listMaterials(board).length > 0)} />
                )}
            </QueryStateView>
            {result.hasMore && <ActionButton label="Load older moodboards" variant="link" onPress={result.loadMore} />}
            <ActionButton label="Cancel" variant="secondary" onPress={props.onClose} />
        </SheetLayout>
    );
};

export default MaterialPickerSheet;

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.xs },
    cell: { width: '25%', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
