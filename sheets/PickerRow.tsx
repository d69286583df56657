import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import ListRow from '@/components/primitives/ListRow';
import { useOpenSheet, type CloseSheet } from '@/context/sheets';

type PickerRowProps<Value> = {
    label: string;
    icon: LucideIcon;
    valueText: string;
    renderPicker: (close: CloseSheet<Value>) => ReactNode;
    onChange: (value: Value) => void;
};

/** A form row whose value is chosen in a sheet. Dismissing that sheet keeps the value. */
const PickerRow = <Value,>({ valueText, renderPicker, onChange, ...rowProps }: PickerRowProps<Value>): ReactNode => {
    const openSheet = useOpenSheet();
    const pickValue = async (): Promise<void> => {
        Keyboard.dismiss();
        const value = await openSheet(renderPicker);
        if (value !== undefined) onChange(value);
    };
    return <ListRow {...rowProps} value={valueText} hasChevron onPress={pickValue} />;
};

export default PickerRow;
