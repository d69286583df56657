import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { spacing } from '@/theme/tokens';

import AppText from './AppText';
import IconTile from './IconTile';

const MAX_TEXT_WIDTH = 340;

type MessageViewProps = { icon: LucideIcon; title: string; text: string; action?: ReactNode };

/** An empty, error or offline state: an icon, a title, one sentence and at most one button. Scrolls if too tall. */
const MessageView = ({ icon, title, text, action }: MessageViewProps): ReactNode => (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.message}>
        <IconTile icon={icon} isLarge />
        <View style={styles.text}>
            <AppText variant="heading" isCentered>
                {title}
            </AppText>
            <AppText color="textSecondary" isCentered>
                {text}
            </AppText>
        </View>
        {action}
    </ScrollView>
);

export default MessageView;

const styles = StyleSheet.create({
    message: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xxl * 2,
    },
    text: { gap: spacing.sm, maxWidth: MAX_TEXT_WIDTH },
});
