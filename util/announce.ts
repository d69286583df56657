import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `text`. Unless it is queued, VoiceOver cuts it off for the next announcement. */
export const announce = (text: string): void => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    else AccessibilityInfo.announceForAccessibility(text);
};
