import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';

import StatusBadge from '@/components/primitives/StatusBadge';
import { isSameItem, type KeptItemReference } from '@/domain/keptItems';
import { useKeptItemsQuery } from '@/hooks/queries/useKeptItemsQuery';

/** For a cover. Renders nothing unless the item is completely on the device. */
const KeptBadge = (reference: KeptItemReference): ReactNode =>
    useKeptItemsQuery().data?.some((item) => item.isComplete && isSameItem(item, reference)) && (
        <StatusBadge label="On this device" tone="overlay" icon={CircleCheck} />
    );

export default KeptBadge;
