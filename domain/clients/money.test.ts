import fc from 'fast-check';

import { formatAmountInput, formatMoney, MAX_VALUE_MINOR_UNITS, parseAmount } from './money';

test.each([
    ['12,500.50', 1_250_050],
    ['12.500,50', 1_250_050],
    ['12 500', 1_250_000],
    ['12\u202f500,5 €', 1_250_050],
    ["EUR 12'500", 1_250_000],
    ['1.250.000', 125_000_000],
    ['12,50,000', 125_000_000],
    ['19.99', 1999],
    [',5', 50],
])('reads "%s" as %d cents', (text, minorUnits) => {
    expect(parseAmount(text, 'EUR')).toEqual({ minorUnits, isAmbiguous: false });
});

test.each(['12.500', '12,500'])('reads "%s" as thousands and marks it ambiguous', (text) => {
    expect(parseAmount(text, 'EUR')).toEqual({ minorUnits: 1_250_000, isAmbiguous: true });
});

test.each(['12k', '-5', '1.2.3', '0.125', '12,500.505', '12 5', '$40', '.'])('refuses "%s" in euros', (text) => {
    expect(parseAmount(text, 'EUR')).toBeNull();
});

test('refuses decimals in a currency that has none', () => {
    expect(parseAmount('12.50', 'JPY')).toBeNull();
});

test('shows cents only when there are some', () => {
    expect([formatMoney(1_250_000, 'EUR'), formatMoney(1_250_050, 'EUR')]).toEqual(['€12,500', '€12,500.50']);
});

test('reads back any amount that it put in the form', () => {
    const amounts = fc.integer({ min: 0, max: MAX_VALUE_MINOR_UNITS });
    fc.assert(
        fc.property(amounts, fc.constantFrom('EUR', 'JPY', 'KWD'), (minorUnits, currency) => {
            expect(parseAmount(formatAmountInput(minorUnits, currency), currency)?.minorUnits).toBe(minorUnits);
        }),
    );
});
