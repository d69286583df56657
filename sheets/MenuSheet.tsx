import type { ReactNode } from 'react';

import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';

import ActionButton from '@/components/primitives/ActionButton';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import { useOpenSheet, type CloseSheet } from '@/context/sheets';

import SheetLayout from './SheetLayout';

export type MenuItem = {
    label: string;
    description?: string;
    icon?: LucideIcon;
    isDanger?: boolean;
    /** Runs after the menu has left the screen, so it can navigate, share or open another sheet. */
    onSelect: () => void;
};

/** An item may be `false`, so that a condition can leave it out. */
type Menu = { title: string; text?: string; items: (MenuItem | false)[] };

const MenuSheet = ({ title, text, items, onClose }: Menu & { onClose: CloseSheet<MenuItem> }): ReactNode => (
    <SheetLayout title={title} text={text}>
        <RowGroup isRaised>
            {compact(items).map((item) => {
                const { onSelect, ...rowProps } = item;
                return <ListRow key={item.label} {...rowProps} onPress={() => onClose(item)} />;
            })}
        </RowGroup>
        <ActionButton label="Close" variant="secondary" onPress={onClose} />
    </SheetLayout>
);

export const useOpenMenu = (): ((menu: Menu) => Promise<void>) => {
    const openSheet = useOpenSheet();
    return async (menu) => {
        const selectedItem = await openSheet<MenuItem>((close) => <MenuSheet {...menu} onClose={close} />);
        selectedItem?.onSelect();
    };
};
