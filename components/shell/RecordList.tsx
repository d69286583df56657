import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, RefreshControl, StyleSheet, View, type ViewStyle } from 'react-native';

import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';

import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import { useIsTabIdle } from '@/context/idleTab';
import { useListPane } from '@/context/listPane';
import { useScreenInsets } from '@/context/screenInsets';
import type { QueryResult } from '@/hooks/live/types';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, sizes, spacing } from '@/theme/tokens';

import QueryStateView from './QueryStateView';

const GAP = spacing.md;
const SKELETON_ROW_COUNT = 3;
const DRAW_DISTANCE = 250;
// FlashList otherwise holds the scroll position when a newer row is prepended, which hides that row.
const SCROLL_ANCHORING = { disabled: true };

type RecordListProps<Item> = Pick<FlashListProps<Item>, 'getItemType' | 'onScroll'> & {
    result: QueryResult<Item[]> & { loadMore?: () => void };
    renderItem: (item: Item, index: number) => ReactNode;
    header?: ReactElement;
    empty: ReactNode;
    /** The list gets as many columns of at least this width as fit. Without it, one column of readable width. */
    minColumnWidth?: number;
    /** The height or aspect ratio of one item, for the loading skeleton. */
    skeletonStyle: ViewStyle;
};

/** A virtualized list or grid with paging, pull-to-refresh and every query state, clear of the floating bars. */
const RecordList = <Item extends { id: string }>({
    result,
    renderItem,
    header,
    empty,
    minColumnWidth,
    skeletonStyle,
    ...listProps
}: RecordListProps<Item>): ReactNode => {
    const listRef = useRef<FlashListRef<Item>>(null);
    const [isRefreshing, setIsRefreshing] = useState(false);
    const [hasDrawn, setHasDrawn] = useState(false);
    const insets = useScreenInsets();
    const { width: windowWidth, margin } = useWindowLayout();
    const { width: paneWidth, onScroll } = useListPane();
    const isTabIdle = useIsTabIdle();
    useScrollToTop(listRef);

    const width = paneWidth ?? windowWidth;
    const sideMargin = minColumnWidth || paneWidth ? margin : Math.max(margin, (width - sizes.readableWidth) / 2);
    const columnCount = minColumnWidth
        ? Math.max(1, Math.floor((width - 2 * margin + GAP) / (minColumnWidth + GAP)))
        : 1;

    const refreshList = async (): Promise<void> => {
        setIsRefreshing(true);
        await result.refresh();
        setIsRefreshing(false);
    };

    // An idle tab releases its rows and their images. Spacers of the same heights keep its scroll position.
    const renderCell = ({ item, index }: ListRenderItemInfo<Item>): ReactElement =>
        isTabIdle ? (
            <View style={{ height: listRef.current?.getLayout(index)?.height }} />
        ) : (
            <View style={styles.cell}>{renderItem(item, index)}</View>
        );

    const skeleton = (
        <View style={styles.skeleton}>
            {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
                <View key={index} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                    <SkeletonBlock style={skeletonStyle} />
                </View>
            ))}
        </View>
    );

    return (
        <FlashList
            onScroll={onScroll}
            {...listProps}
            ref={listRef}
            data={result.data}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={renderCell}
            ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
            ListEmptyComponent={
                <QueryStateView result={result} skeleton={skeleton}>
                    {() => empty}
                </QueryStateView>
            }
            // The rows outside the viewport mount after the first frame, so that they do not delay it.
            drawDistance={hasDrawn ? DRAW_DISTANCE : 0}
            onLoad={() => setHasDrawn(true)}
            onEndReached={result.loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            // Not `keyboardDismissMode`: on the web, it also ends the typing when fewer results shorten the list.
            onScrollBeginDrag={Keyboard.dismiss}
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    onRefresh={refreshList}
                    progressViewOffset={insets.top}
                    tintColor={colors.textSecondary}
                />
            }
            contentContainerStyle={{
                flexGrow: 1,
                paddingTop: insets.top + spacing.md,
                paddingBottom: insets.bottom + spacing.md,
                paddingHorizontal: sideMargin - GAP / 2,
            }}
        />
    );
};

export default RecordList;

const styles = StyleSheet.create({
    cell: { paddingHorizontal: GAP / 2, paddingBottom: GAP },
    skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});
