import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import StoredImageView from '@/components/media/StoredImageView';
import IconTile from '@/components/primitives/IconTile';
import LinkRow from '@/components/primitives/LinkRow';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import type { ShopLookResult } from '@/domain/records/shopLookResult';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { radii, sizes } from '@/theme/tokens';
import { formatFullDate } from '@/util/dates';
import { formatCount, joinDetails } from '@/util/text';

const SavedLookCard = ({ look }: { look: ShopLookResult }): ReactNode => {
    const projectName = useProjectQuery(look.projectId).data?.name ?? 'Project';
    return (
        <RowGroup>
            {look.image && <StoredImageView image={look.image} style={styles.image} />}
            <LinkRow
                label={projectName}
                description={joinDetails(
                    formatCount(look.items.length, 'item'),
                    `Saved ${formatFullDate(look.savedAt)}`,
                )}
                href={`/projects/${look.projectId}`}
            />
            {look.items.map(({ name, retailer, priceText, image }, index) => (
                <ListRow
                    key={index}
                    label={name}
                    description={retailer ?? undefined}
                    value={priceText ?? undefined}
                    leading={
                        image ? (
                            <StoredImageView image={image} style={styles.itemImage} />
                        ) : (
                            <IconTile icon={ShoppingBag} />
                        )
                    }
                />
            ))}
        </RowGroup>
    );
};

export default SavedLookCard;

const styles = StyleSheet.create({
    image: { width: '100%', aspectRatio: 16 / 9 },
    itemImage: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.control },
});
