import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import DetailScreen from '@/components/shell/DetailScreen';
import DetailSkeleton from '@/components/shell/DetailSkeleton';
import QueryStateView from '@/components/shell/QueryStateView';
import ScrollPage from '@/components/shell/ScrollPage';
import { useCatalogQuery } from '@/hooks/queries/useCatalogQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

import CatalogGallery from './CatalogGallery';
import CatalogItemFacts from './CatalogItemFacts';

const CatalogItemScreen = ({ itemId }: { itemId: string }): ReactNode => {
    const catalog = useCatalogQuery();
    const { isLandscape } = useWindowLayout();
    const foundItem = catalog.data && (catalog.data.find(({ id }) => id === itemId) ?? null);

    return (
        <DetailScreen title="Catalog" subtitle={foundItem?.category}>
            <QueryStateView
                result={{ ...catalog, data: foundItem }}
                skeleton={<DetailSkeleton pictureWidthFraction={0.5} />}
            >
                {(item) => (
                    <ScrollPage isFullWidth={isLandscape}>
                        <View style={[styles.sections, isLandscape && styles.sideBySide]}>
                            <View style={isLandscape && styles.column}>
                                <CatalogGallery item={item} />
                            </View>
                            <View style={isLandscape && styles.column}>
                                <CatalogItemFacts item={item} catalog={catalog.data ?? []} />
                            </View>
                        </View>
                    </ScrollPage>
                )}
            </QueryStateView>
        </DetailScreen>
    );
};

export default CatalogItemScreen;

const styles = StyleSheet.create({
    sections: { gap: spacing.xl },
    sideBySide: { flexDirection: 'row' },
    column: { flex: 1 },
});
