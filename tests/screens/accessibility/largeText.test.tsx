import { Dimensions } from 'react-native';

import { render, screen } from '@testing-library/react-native';

import AppText from '@/components/primitives/AppText';
import { FontScaleLimitContext } from '@/context/fontScaleLimit';

const LARGEST_IOS_FONT_SCALE = 3.571;

beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: LARGEST_IOS_FONT_SCALE } }));

test.each([
    ['body', 2],
    ['display', 1.5],
])('%s text scales up to %d times', (variant, expectedScale) => {
    render(<AppText variant={variant}>Loft</AppText>);

    expect(screen.getByText('Loft')).toHaveProp('maxFontSizeMultiplier', expectedScale);
});

test('text of twice the size gets twice the lines', () => {
    render(<AppText numberOfLines={1}>Canal Street Loft</AppText>);

    expect(screen.getByText('Canal Street Loft')).toHaveProp('numberOfLines', 2);
});

test('text in a bar stays on one line', () => {
    render(
        <FontScaleLimitContext value={1.2}>
            <AppText numberOfLines={1}>24 credits</AppText>
        </FontScaleLimitContext>,
    );

    expect(screen.getByText('24 credits')).toHaveProp('numberOfLines', 1);
});
