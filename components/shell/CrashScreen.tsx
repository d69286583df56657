import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import { colors } from '@/theme/tokens';

const CrashScreen = ({ retry }: ErrorBoundaryProps): ReactNode => (
    <View style={styles.screen}>
        <MessageView
            icon={CircleAlert}
            title="Something went wrong"
            text="Lintel couldn't show this screen. Your projects, drafts and scans are safe."
            action={<ActionButton label="Try again" onPress={retry} />}
        />
    </View>
);

export default CrashScreen;

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });
