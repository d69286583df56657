import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { useCurrentWorkspace } from '@/context/workspace';
import { describeCatalogItem } from '@/domain/catalog/catalogItems';
import type { CatalogItem } from '@/domain/records/catalogItem';
import { spacing } from '@/theme/tokens';

import CatalogImage from './CatalogImage';

type CatalogTileProps = { item: CatalogItem; onPress: (item: CatalogItem) => void };

const CatalogTile = ({ item, onPress }: CatalogTileProps): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    const details = describeCatalogItem(item, unitSystem);
    return (
        <PressableSurface
            label={item.name}
            accessibilityHint={details}
            onPress={() => onPress(item)}
            style={styles.tile}
        >
            <CatalogImage image={item.images[0]} />
            <View>
                <AppText variant="bodyStrong" numberOfLines={1}>
                    {item.name}
                </AppText>
                <AppText variant="caption" color="textSecondary" isTabular numberOfLines={1}>
                    {details}
                </AppText>
            </View>
        </PressableSurface>
    );
};

export default memo(CatalogTile);

const styles = StyleSheet.create({ tile: { gap: spacing.sm } });
