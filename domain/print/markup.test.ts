import { markup } from './markup';

test('escapes interpolated text', () => {
    expect(markup`<p title="${'"'}">${'<b>&'}</p>`.source).toBe('<p title="&quot;">&lt;b&gt;&amp;</p>');
});

test('inserts nested markup without escaping it again', () => {
    expect(markup`<ul>${['a&b', 'c'].map((item) => markup`<li>${item}</li>`)}</ul>`.source).toBe(
        '<ul><li>a&amp;b</li><li>c</li></ul>',
    );
});
