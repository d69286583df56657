import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { colors, radii, sizes } from '@/theme/tokens';
import { formatIsoDate } from '@/util/dates';

import AppText from './AppText';
import IconButton from './IconButton';
import PressableSurface from './PressableSurface';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CELL_WIDTH_PERCENT = 14.28;

/** Dates are ISO dates such as "2027-01-14". */
type MonthCalendarProps = { selectedDate: string | null; onSelect: (date: string) => void };

const MonthCalendar = ({ selectedDate, onSelect }: MonthCalendarProps): ReactNode => {
    const [month, setMonth] = useState(() => startOfMonth(selectedDate ? parseISO(selectedDate) : new Date()));

    return (
        <View>
            <View style={styles.header}>
                <IconButton label="Previous month" icon={ChevronLeft} onPress={() => setMonth(addMonths(month, -1))} />
                <AppText variant="headline">{format(month, 'MMMM yyyy')}</AppText>
                <IconButton label="Next month" icon={ChevronRight} onPress={() => setMonth(addMonths(month, 1))} />
            </View>
            <View style={styles.grid}>
                {WEEKDAY_NAMES.map((weekdayName) => (
                    <View key={weekdayName} aria-hidden style={styles.cell}>
                        <AppText variant="label" color="textSecondary">
                            {weekdayName}
                        </AppText>
                    </View>
                ))}
                <View style={{ width: `${(getISODay(month) - 1) * CELL_WIDTH_PERCENT}%` }} />
                {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map((day) => {
                    const date = formatIsoDate(day);
                    return (
                        <PressableSurface
                            key={date}
                            label={format(day, 'd MMMM yyyy')}
                            aria-selected={date === selectedDate}
                            onPress={() => onSelect(date)}
                            style={[
                                styles.cell,
                                isToday(day) && styles.today,
                                date === selectedDate && styles.selected,
                            ]}
                        >
                            <AppText isTabular>{day.getDate()}</AppText>
                        </PressableSurface>
                    );
                })}
            </View>
        </View>
    );
};

export default MonthCalendar;

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: {
        width: `${CELL_WIDTH_PERCENT}%`,
        minHeight: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
    },
    today: { backgroundColor: colors.control },
    selected: { backgroundColor: colors.accent },
});
