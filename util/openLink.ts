import { openURL } from 'expo-linking';

import { showErrorToast } from './toasts';

/** Opens `url` outside the app. */
export const openLink = (url: string): void => {
    openURL(url).catch(showErrorToast);
};
