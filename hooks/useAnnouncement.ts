import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` when it appears or changes. On a device, `role="alert"` announces nothing. */
export const useAnnouncement = (text: string | null | undefined): void => {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
};
