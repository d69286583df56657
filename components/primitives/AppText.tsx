import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme/tokens';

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
    style,
    ...textProps
}: AppTextProps): ReactNode => (
    <Text
        role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
        {...textProps}
        style={[
            typography[variant],
            { color: colors[color] },
            isCentered && styles.centered,
            isTabular && styles.tabular,
            style,
        ]}
    />
);

export default AppText;

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
