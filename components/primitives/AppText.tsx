import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, MAX_HEADING_FONT_SCALE, typography, type ColorName, type TextVariant } from '@/theme/tokens';

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];
const HEADING_PROPS: TextProps = { role: 'heading', maxFontSizeMultiplier: MAX_HEADING_FONT_SCALE };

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
    style,
    ...textProps
}: AppTextProps): ReactNode => (
    <Text
        {...(HEADING_VARIANTS.includes(variant) && HEADING_PROPS)}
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

export default AppText;

const styles = StyleSheet.create({
    // Explicit, so that a right-to-left name lines up with the English text above and below it.
    leading: { textAlign: 'left' },
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
