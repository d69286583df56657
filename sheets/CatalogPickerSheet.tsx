import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import CatalogEmptyView from '@/components/catalog/CatalogEmptyView';
import CatalogFilterControls from '@/components/catalog/CatalogFilterControls';
import CatalogTile from '@/components/catalog/CatalogTile';
import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import QueryStateView from '@/components/shell/QueryStateView';
import type { CloseSheet } from '@/context/sheets';
import type { CatalogItem } from '@/domain/records/catalogItem';
import { useCatalogFilter } from '@/hooks/useCatalogFilter';
import { spacing } from '@/theme/tokens';
import { formatNumber } from '@/util/text';

import SheetLayout from './SheetLayout';

const MAX_TILE_COUNT = 32;

type CatalogPickerSheetProps = { title: string; onClose: CloseSheet<CatalogItem> };

const CatalogPickerSheet = ({ title, onClose }: CatalogPickerSheetProps): ReactNode => {
    const filter = useCatalogFilter();
    const hiddenCount = (filter.result.data?.length ?? 0) - MAX_TILE_COUNT;

    return (
        <SheetLayout title={title}>
            <CatalogFilterControls filter={filter} />
            <QueryStateView result={filter.result}>
                {(items) => (
                    <View style={styles.grid}>
                        {items.length === 0 && <CatalogEmptyView filter={filter} />}
                        {items.slice(0, MAX_TILE_COUNT).map((item) => (
                            <View key={item.id} style={styles.cell}>
                                <CatalogTile item={item} onPress={onClose} />
                            </View>
                        ))}
                    </View>
                )}
            </QueryStateView>
            {hiddenCount > 0 && (
                <AppText variant="caption" color="textSecondary" isCentered>
                    {formatNumber(hiddenCount)} more. Search or choose a category to see them.
                </AppText>
            )}
            <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
        </SheetLayout>
    );
};

export default CatalogPickerSheet;

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.xs },
    cell: { width: '25%', paddingHorizontal: spacing.xs },
});
