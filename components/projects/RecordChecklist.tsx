import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { xorBy } from 'es-toolkit';

import ActionButton from '@/components/primitives/ActionButton';
import CheckRow from '@/components/primitives/CheckRow';
import RowGroup from '@/components/primitives/RowGroup';
import type { PagedResult } from '@/hooks/live/types';

const FIRST_ROW_COUNT = 4;

type RecordChecklistProps<Item> = {
    title: string;
    result: PagedResult<Item>;
    selection: Item[];
    maxCount: number;
    describeItem: (item: Item) => { label: string; description: string; leading: ReactNode };
    onChange: (selection: Item[]) => void;
};

/** A multiple choice inside a sheet. It starts with a few rows, so that the sheet's buttons stay in view. */
const RecordChecklist = <Item extends { id: string }>({
    title,
    result: { data: items = [], hasMore, loadMore },
    selection,
    maxCount,
    describeItem,
    onChange,
}: RecordChecklistProps<Item>): ReactNode => {
    const [isExpanded, setIsExpanded] = useState(false);
    if (items.length === 0) return null;

    const visibleItems = isExpanded ? items : items.slice(0, FIRST_ROW_COUNT);
    return (
        <View>
            <RowGroup isRaised title={selection.length < maxCount ? title : `${title} (${maxCount} at most)`}>
                {visibleItems.map((item) => {
                    const isChecked = selection.some(({ id }) => id === item.id);
                    return (
                        <CheckRow
                            key={item.id}
                            {...describeItem(item)}
                            isChecked={isChecked}
                            isDisabled={!isChecked && selection.length >= maxCount}
                            onToggle={() => onChange(xorBy(selection, [item], ({ id }) => id))}
                        />
                    );
                })}
            </RowGroup>
            {(hasMore || visibleItems.length < items.length) && (
                <ActionButton
                    label="Show more"
                    variant="link"
                    onPress={isExpanded ? loadMore : () => setIsExpanded(true)}
                />
            )}
        </View>
    );
};

export default RecordChecklist;
