import { useCallback, useImperativeHandle, useRef, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type NativeSyntheticEvent, type StyleProp, type ViewStyle } from 'react-native';

import { useFocusEffect } from 'expo-router';

type KeyDownEvent = NativeSyntheticEvent<{ key: string; ctrlKey?: boolean; metaKey?: boolean; shiftKey?: boolean }>;

export type KeyboardScopeHandle = { focus: () => void };

type KeyboardScopeProps = PropsWithChildren<{
    /** Handlers by lowercase key, after "mod+" for Control or Command and "shift+": "arrowleft", "mod+shift+z". */
    shortcuts: Record<string, () => void>;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<KeyboardScopeHandle>;
}>;

/** Takes the keyboard focus with its screen and handles hardware keys. A text field inside keeps its own keys. */
const KeyboardScope = ({ shortcuts, style, ref, children }: KeyboardScopeProps): ReactNode => {
    const viewRef = useRef<View>(null);
    const focusScope = useCallback(() => viewRef.current?.focus(), []);
    useFocusEffect(focusScope);
    useImperativeHandle(ref, () => ({ focus: focusScope }));

    // View accepts `onKeyDown`, but React Native's default type definitions lack it.
    const keyHandlers = {
        onKeyDown: (event: KeyDownEvent): void => {
            const { key, ctrlKey, metaKey, shiftKey } = event.nativeEvent;
            const shortcutName = `${ctrlKey || metaKey ? 'mod+' : ''}${shiftKey ? 'shift+' : ''}${key.toLowerCase()}`;
            const handleShortcut = shortcuts[shortcutName];
            if (handleShortcut === undefined) return;
            event.preventDefault();
            handleShortcut();
        },
    };

    return (
        <View ref={viewRef} tabIndex={-1} {...keyHandlers} style={[styles.scope, style]}>
            {children}
        </View>
    );
};

export default KeyboardScope;

const styles = StyleSheet.create({ scope: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
