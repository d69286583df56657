import { parseHexColor } from './hexColors';

test.each([
    ['#a8552f', '#A8552F'],
    [' A8552F ', '#A8552F'],
    ['#fa0', '#FFAA00'],
])('reads "%s" as %s', (text, expectedCode) => {
    expect(parseHexColor(text)).toBe(expectedCode);
});

test.each(['', 'rust', '#12345', '#A8552F80'])('refuses "%s"', (text) => {
    expect(parseHexColor(text)).toBeNull();
});
