import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme/tokens';
import { getInitials } from '@/util/text';

import AppText from './AppText';

const SMALL_SIZE = 32;

const InitialsAvatar = ({ name, isLarge = false }: { name: string; isLarge?: boolean }): ReactNode => (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
        <AppText variant={isLarge ? 'headline' : 'label'} color={isLarge ? 'text' : 'link'} allowFontScaling={false}>
            {getInitials(name)}
        </AppText>
    </View>
);

export default InitialsAvatar;

const styles = StyleSheet.create({
    avatar: {
        width: SMALL_SIZE,
        height: SMALL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.tinted,
    },
    large: {
        width: sizes.largeControl,
        height: sizes.largeControl,
        borderRadius: radii.card,
        backgroundColor: colors.accent,
    },
});
