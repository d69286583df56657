import { getClientCaption } from './clientCaption';

test('says that a record without a client has none', () => {
    expect(getClientCaption(null, undefined)).toBe('No client');
});

test('is blank while the name of a linked client has not loaded', () => {
    expect(getClientCaption('client-1', undefined).trim()).toBe('');
});
