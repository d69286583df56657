import { formatInvitationCode, invitationCodeSchema } from './invitationCode';

test('formats a code in groups of four', () => {
    expect(formatInvitationCode('7K2M9XQ4B0R1')).toBe('7K2M-9XQ4-B0R1');
});

test.each([
    ['as formatted', '7K2M-9XQ4-B0R1'],
    ['in lowercase with spaces', ' 7k2m 9xq4 b0r1 '],
    ['with letters in place of 0 and 1', '7K2M-9XQ4-BORl'],
    ['inside the shared message', 'Join AAAA-BBBB-CCCC on Lintel. Your code: 7K2M-9XQ4-B0R1'],
])('reads a code %s', (_description, text) => {
    expect(invitationCodeSchema.parse(text)).toBe('7K2M9XQ4B0R1');
});

test('refuses an incomplete code', () => {
    expect(invitationCodeSchema.safeParse('7K2M-9XQ4').success).toBe(false);
});
