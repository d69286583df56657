import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import StoredImageView from '@/components/media/StoredImageView';
import IconTile from '@/components/primitives/IconTile';
import LinkRow from '@/components/primitives/LinkRow';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import type { ShopLookResult } from '@/domain/records/shopLookResult';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { radii, sizes, spacing } from '@/theme/tokens';
import { formatFullDate } from '@/util/dates';
import { formatCount, joinDetails } from '@/util/text';

const SavedLookCard = ({ look: { projectId, image, items, savedAt } }: { look: ShopLookResult }): ReactNode => {
    const projectName = useProjectQuery(projectId).data?.name ?? 'Project';
    const { isWide } = useWindowLayout();

    return (
        <View style={[styles.card, isWide && styles.wideCard]}>
            {image && (
                <View style={isWide && styles.column}>
                    <StoredImageView image={image} style={styles.image} />
                </View>
            )}
            <View style={isWide && styles.column}>
                <RowGroup>
                    <LinkRow
                        label={projectName}
                        description={joinDetails(formatCount(items.length, 'item'), `Saved ${formatFullDate(savedAt)}`)}
                        href={`/projects/${projectId}`}
                    />
                    {items.map((item, index) => (
                        <ListRow
                            key={index}
                            label={item.name}
                            description={item.retailer ?? undefined}
                            value={item.priceText ?? undefined}
                            leading={
                                item.image ? (
                                    <StoredImageView image={item.image} style={styles.itemImage} />
                                ) : (
                                    <IconTile icon={ShoppingBag} />
                                )
                            }
                        />
                    ))}
                </RowGroup>
            </View>
        </View>
    );
};

export default SavedLookCard;

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingBottom: spacing.md },
    wideCard: { flexDirection: 'row', gap: spacing.xl },
    column: { flex: 1 },
    image: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.card },
    itemImage: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.control },
});
