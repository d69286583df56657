import type { ReactNode } from 'react';

import ActionButton from '@/components/primitives/ActionButton';
import MonthCalendar from '@/components/primitives/MonthCalendar';
import type { CloseSheet } from '@/context/sheets';

import SheetLayout from './SheetLayout';

/** Closes with the chosen ISO date, or with null for "No date". */
type DatePickerSheetProps = { title: string; selectedDate: string | null; onClose: CloseSheet<string | null> };

const DatePickerSheet = ({ title, selectedDate, onClose }: DatePickerSheetProps): ReactNode => (
    <SheetLayout title={title}>
        <MonthCalendar selectedDate={selectedDate} onSelect={onClose} />
        <ActionButton label="No date" variant="secondary" onPress={() => onClose(null)} />
    </SheetLayout>
);

export default DatePickerSheet;
