import { getSavingPercent, parseBillingPeriod } from './offers';

test.each([
    ['P1M', { unit: 'month', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P7D', { unit: 'day', count: 7 }],
    ['P1Y', { unit: 'year', count: 1 }],
])('parses the period %s', (duration, expectedPeriod) => {
    expect(parseBillingPeriod(duration)).toEqual(expectedPeriod);
});

test('names a period that it cannot parse', () => {
    expect(() => parseBillingPeriod('P1M3D')).toThrow('P1M3D');
});

test('rounds a saving down, so that it is never overstated', () => {
    const offers = [
        { credits: 20, price: 10 },
        { credits: 60, price: 25 },
    ];

    expect(offers.map((offer) => getSavingPercent(offer, offers))).toEqual([0, 16]);
});
