import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Svg, { Rect } from 'react-native-svg';

import AppText from '@/components/primitives/AppText';
import { colors, spacing, typography } from '@/theme/tokens';

const LintelLogo = ({ isLarge = false }: { isLarge?: boolean }): ReactNode => {
    const variant = isLarge ? 'display' : 'heading';
    const markSize = typography[variant].fontSize + spacing.xs;
    return (
        <View style={styles.logo}>
            <Svg width={markSize} height={markSize} viewBox="0 0 24 24" fill={colors.text}>
                <Rect x={1} y={3} width={22} height={5.5} rx={1.2} />
                <Rect x={4} y={10} width={5} height={11} rx={1.2} />
                <Rect x={15} y={10} width={5} height={11} rx={1.2} />
            </Svg>
            <AppText variant={variant} role="none" allowFontScaling={false}>
                Lintel
            </AppText>
        </View>
    );
};

export default LintelLogo;

const styles = StyleSheet.create({ logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm } });
