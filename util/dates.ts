import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

export const formatTime = (time: number): string => format(time, 'HH:mm');

export const formatFullDate = (time: number): string => format(time, 'd MMM yyyy');

/** "Today", "Yesterday", "6 Jan", or "6 Jan 2025" for another year. */
export const formatDay = (time: number): string => {
    if (isToday(time)) return 'Today';
    if (isYesterday(time)) return 'Yesterday';
    return isThisYear(time) ? format(time, 'd MMM') : formatFullDate(time);
};

export const formatDayAndTime = (time: number): string => `${formatDay(time)}, ${formatTime(time)}`;

/** The local calendar day of `date`, such as "2027-01-14". */
export const formatIsoDate = (date: Date): string => format(date, 'yyyy-MM-dd');

export const formatCalendarDate = (isoDate: string): string => formatDay(parseISO(isoDate).getTime());
