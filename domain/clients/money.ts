import { memoize } from 'es-toolkit';

/** Thousands of values at this limit still sum exactly in a double. */
export const MAX_VALUE_MINOR_UNITS = 1_000_000_000_000;

const GROUPED_DIGITS = /^(\d+|[1-9]\d{0,2}(?:([.,_])\d{2,3})?(?:\2\d{2,3})*[.,_]\d{3})$/;

/** `isAmbiguous` is true when the one separator could be either a decimal or a thousands mark, as in "12.500". */
export type ParsedAmount = { minorUnits: number; isAmbiguous: boolean };

export const getFractionDigitCount = memoize(
    (currency: string): number =>
        new Intl.NumberFormat('en-US', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2,
);

/** "€12,500" for a whole amount, otherwise "€12,500.50". */
export const formatMoney = (minorUnits: number, currency: string): string => {
    const fractionDigitCount = getFractionDigitCount(currency);
    const amount = minorUnits / 10 ** fractionDigitCount;
    const shownDigitCount = Number.isInteger(amount) ? 0 : fractionDigitCount;
    return amount.toLocaleString('en-US', {
        style: 'currency',
        currency,
        minimumFractionDigits: shownDigitCount,
        maximumFractionDigits: shownDigitCount,
    });
};

/** The amount without grouping, which `parseAmount` reads back to the same value. */
export const formatAmountInput = (minorUnits: number, currency: string): string => {
    const fractionDigitCount = getFractionDigitCount(currency);
    const amount = minorUnits / 10 ** fractionDigitCount;
    return amount.toFixed(Number.isInteger(amount) ? 0 : fractionDigitCount);
};

/** Reads "12,500.50", "12.500,50" and "12 500" as their writers mean them. Returns null for anything else. */
export const parseAmount = (text: string, currency: string): ParsedAmount | null => {
    const fractionDigitCount = getFractionDigitCount(currency);
    const currencySymbol = formatMoney(0, currency).replace(/[\d\s]/g, '');
    const numberText = text
        .toUpperCase()
        .replace(currency, '')
        .replace(currencySymbol, '')
        .trim()
        .replace(/[\s'’]/g, '_');

    const [, head = '', separator = '', tail = ''] = /^(.*)([.,])(\d*)$/.exec(numberText) ?? [];
    const hasDecimals = separator !== '' && !head.includes(separator) && tail.length <= fractionDigitCount;
    const wholeText = hasDecimals ? head || '0' : numberText;
    const groupMarks = new Set(wholeText.replace(/\d/g, ''));
    if (!/\d/.test(numberText) || groupMarks.size > 1 || !GROUPED_DIGITS.test(wholeText)) return null;

    const minorUnits = Number(wholeText.replace(/\D/g, '') + (hasDecimals ? tail : '').padEnd(fractionDigitCount, '0'));
    return { minorUnits, isAmbiguous: /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText) };
};
