import { useCallback, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRouter } from 'expo-router';

import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import type { CatalogItem } from '@/domain/records/catalogItem';
import { useCatalogFilter } from '@/hooks/useCatalogFilter';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import CatalogEmptyView from './CatalogEmptyView';
import CatalogFilterControls from './CatalogFilterControls';
import CatalogTile from './CatalogTile';

const NARROW_TILE_WIDTH = 150;
const WIDE_TILE_WIDTH = 180;

const CatalogScreen = (): ReactNode => {
    const router = useRouter();
    const filter = useCatalogFilter();
    const { isWide, margin } = useWindowLayout();
    const openItem = useCallback(({ id }: CatalogItem) => router.push(`/catalog/${id}`), [router]);

    return (
        <RecordList
            result={filter.result}
            minColumnWidth={isWide ? WIDE_TILE_WIDTH : NARROW_TILE_WIDTH}
            skeletonStyle={styles.skeleton}
            renderItem={(item) => <CatalogTile item={item} onPress={openItem} />}
            empty={<CatalogEmptyView filter={filter} />}
            header={
                <PageHeading title="Catalog">
                    <CatalogFilterControls filter={filter} bleedWidth={margin} />
                </PageHeading>
            }
        />
    );
};

export default CatalogScreen;

const styles = StyleSheet.create({ skeleton: { aspectRatio: 0.8 } });
