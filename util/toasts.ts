import { Keyboard } from 'react-native';

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Toast from 'react-native-toast-message';

import { getErrorCode, getErrorMessage } from '@/domain/errors/DomainError';

import { announce } from './announce';

const showToast = (type: 'success' | 'error', text: string, feedbackType: NotificationFeedbackType): void => {
    // An open keyboard would hide a toast at the bottom.
    Toast.show({ type, text1: text, position: Keyboard.isVisible() ? 'top' : 'bottom' });
    announce(text);
    void notificationAsync(feedbackType);
};

export const showSuccessToast = (text: string): void => showToast('success', text, NotificationFeedbackType.Success);

export const showErrorToast = (error: unknown): void => {
    if (getErrorCode(error) === 'unknown') console.error(error);
    showToast('error', getErrorMessage(error), NotificationFeedbackType.Error);
};
