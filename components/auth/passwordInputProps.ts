import type { TextInputProps } from 'react-native';

export const CURRENT_PASSWORD_INPUT_PROPS = {
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoComplete: 'current-password',
} satisfies TextInputProps;
