import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import StoredImageView from '@/components/media/StoredImageView';
import ZoomableView from '@/components/media/ZoomableView';
import IconButton from '@/components/primitives/IconButton';
import { useScreenInsets } from '@/context/screenInsets';
import type { Asset } from '@/domain/records/asset';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

type ImagePagerProps = { assets: Asset[]; index: number; label: string; onIndexChange: (index: number) => void };

/** Mounts only the open image and its neighbors, and loads the full-size file only once the user zooms. */
const ImagePager = ({ assets, index, label, onIndexChange }: ImagePagerProps): ReactNode => {
    const { width } = useWindowLayout();
    const { bottom } = useScreenInsets();
    const isMotionReduced = useReducedMotion();
    const [zoomedAssetId, setZoomedAssetId] = useState<string | null>(null);
    const isZoomed = zoomedAssetId === assets[index]?.id;
    const routes = assets.map((asset, assetIndex) => ({
        key: asset.id,
        asset,
        distance: Math.abs(assetIndex - index),
    }));

    const renderImage = (asset: Asset): ReactNode => (
        <ZoomableView
            contentSize={asset}
            onZoomChange={(isNowZoomed) => setZoomedAssetId(isNowZoomed ? asset.id : null)}
        >
            <StoredImageView image={asset} variant="preview" contentFit="contain" label={label} style={styles.image} />
            {asset.id === zoomedAssetId && (
                <StoredImageView image={asset} variant="master" contentFit="contain" isOverlay style={styles.image} />
            )}
        </ZoomableView>
    );

    return (
        <View style={[styles.pager, { paddingBottom: bottom + spacing.sm }]}>
            <TabView
                navigationState={{ index, routes }}
                initialLayout={{ width }}
                animationEnabled={!isMotionReduced}
                swipeEnabled={!isZoomed}
                onIndexChange={onIndexChange}
                renderTabBar={() => null}
                renderScene={({ route }) => route.distance <= 1 && renderImage(route.asset)}
            />
            {assets.length > 1 && (
                <View style={styles.controls}>
                    <IconButton
                        label="Previous image"
                        icon={ChevronLeft}
                        isDisabled={isZoomed || index === 0}
                        onPress={() => onIndexChange(index - 1)}
                    />
                    <IconButton
                        label="Next image"
                        icon={ChevronRight}
                        isDisabled={isZoomed || index === assets.length - 1}
                        onPress={() => onIndexChange(index + 1)}
                    />
                </View>
            )}
        </View>
    );
};

export default ImagePager;

const styles = StyleSheet.create({
    pager: { flex: 1, gap: spacing.sm },
    image: { position: 'absolute', inset: 0 },
    controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
});
