import { Keyboard } from 'react-native';

import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import Toast from 'react-native-toast-message';

import { getErrorCode, getErrorMessage } from '@/domain/errors/DomainError';

import { announce } from './announce';

const showToast = (type: 'info' | 'success' | 'error', text: string): void => {
    // An open keyboard would hide a toast at the bottom.
    Toast.show({ type, text1: text, position: Keyboard.isVisible() ? 'top' : 'bottom' });
    announce(text);
};

export const showInfoToast = (text: string): void => showToast('info', text);

export const showSuccessToast = (text: string): void => {
    showToast('success', text);
    void notificationAsync(NotificationFeedbackType.Success);
};

export const showErrorToast = (error: unknown): void => {
    if (getErrorCode(error) === 'unknown') console.error(error);
    showToast('error', getErrorMessage(error));
    void notificationAsync(NotificationFeedbackType.Error);
};
