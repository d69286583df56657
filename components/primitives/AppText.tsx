import { use, type ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, type TextProps } from 'react-native';

import { clamp } from 'es-toolkit';

import { FontScaleLimitContext } from '@/context/fontScaleLimit';
import { colors, MAX_HEADING_FONT_SCALE, typography, type ColorName, type TextVariant } from '@/theme/tokens';

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

type AppTextProps = TextProps & {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
    /** Uses figures of equal width, for measurements and amounts. */
    isTabular?: boolean;
};

const AppText = ({
    variant = 'body',
    color = 'text',
    isCentered = false,
    isTabular = false,
    numberOfLines,
    maxFontSizeMultiplier,
    style,
    ...textProps
}: AppTextProps): ReactNode => {
    const isHeading = HEADING_VARIANTS.includes(variant);
    const maxFontScale = Math.min(
        use(FontScaleLimitContext),
        maxFontSizeMultiplier ?? (isHeading ? MAX_HEADING_FONT_SCALE : Infinity),
    );
    const fontScale =
        textProps.allowFontScaling === false ? 1 : clamp(Dimensions.get('window').fontScale, 1, maxFontScale);

    return (
        <Text
            role={isHeading ? 'heading' : undefined}
            maxFontSizeMultiplier={maxFontScale}
            // Larger text gets more lines, so that about as much of it shows.
            numberOfLines={numberOfLines && Math.round(numberOfLines * fontScale)}
            {...textProps}
            style={[
                typography[variant],
                { color: colors[color] },
                isCentered ? styles.centered : styles.leading,
                isTabular && styles.tabular,
                style,
            ]}
        />
    );
};

export default AppText;

const styles = StyleSheet.create({
    // Explicit, so that a right-to-left name lines up with the English text above and below it.
    leading: { textAlign: 'left' },
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
