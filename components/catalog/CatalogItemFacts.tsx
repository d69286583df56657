import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import SwatchBook from 'lucide-react-native/icons/swatch-book';

import AppText from '@/components/primitives/AppText';
import IconTile from '@/components/primitives/IconTile';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import { useCurrentWorkspace } from '@/context/workspace';
import { findFinishItem } from '@/domain/catalog/catalogItems';
import type { CatalogItem } from '@/domain/records/catalogItem';
import { formatDimensions } from '@/domain/units';
import { sizes, spacing } from '@/theme/tokens';

import CatalogImage from './CatalogImage';

const MAX_PRODUCT_COUNT = 12;

type ItemRowProps = { label: string; item: CatalogItem | undefined };

/** Opens `item`. A finish that is not in the catalog has none, and is only named. */
const ItemRow = ({ label, item }: ItemRowProps): ReactNode => {
    const router = useRouter();
    if (item === undefined) return <ListRow label={label} leading={<IconTile icon={SwatchBook} />} />;

    const swatch = (
        <View style={styles.swatch}>
            <CatalogImage image={item.images[0]} />
        </View>
    );
    return <ListRow label={label} leading={swatch} hasChevron onPress={() => router.push(`/catalog/${item.id}`)} />;
};

const CatalogItemFacts = ({ item, catalog }: { item: CatalogItem; catalog: CatalogItem[] }): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    const dimensionRows = Object.entries({ Width: item.widthCm, Depth: item.depthCm, Height: item.heightCm }).flatMap(
        ([label, valueCm]) =>
            valueCm === null ? (
                []
            ) : (
                <ListRow key={label} label={label} value={formatDimensions([valueCm], unitSystem)} />
            ),
    );
    const productsInFinish = catalog.filter(({ finishes }) => finishes.includes(item.name)).slice(0, MAX_PRODUCT_COUNT);

    return (
        <View style={styles.facts}>
            <AppText variant="title">{item.name}</AppText>
            {dimensionRows.length > 0 && <RowGroup title="Dimensions">{dimensionRows}</RowGroup>}
            {item.finishes.length > 0 && (
                <RowGroup title="Finishes">
                    {item.finishes.map((finish) => (
                        <ItemRow key={finish} label={finish} item={findFinishItem(catalog, finish)} />
                    ))}
                </RowGroup>
            )}
            {productsInFinish.length > 0 && (
                <RowGroup title="Products in this finish">
                    {productsInFinish.map((product) => (
                        <ItemRow key={product.id} label={product.name} item={product} />
                    ))}
                </RowGroup>
            )}
        </View>
    );
};

export default CatalogItemFacts;

const styles = StyleSheet.create({ facts: { gap: spacing.lg }, swatch: { width: sizes.touchTarget } });
