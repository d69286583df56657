import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { selectionAsync } from 'expo-haptics';

import { colors } from '@/theme/tokens';

const TRACK_COLORS = { false: colors.border, true: colors.accent };
// react-native-web colors the thumb of a switch that is on with its own prop, which React Native's types lack.
const THUMB_COLORS = { thumbColor: colors.text, activeThumbColor: colors.text };

type ToggleSwitchProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void; isDisabled?: boolean };

const ToggleSwitch = ({ label, isOn, onChange, isDisabled }: ToggleSwitchProps): ReactNode => (
    <Switch
        {...THUMB_COLORS}
        aria-label={label}
        value={isOn}
        disabled={isDisabled}
        trackColor={TRACK_COLORS}
        ios_backgroundColor={colors.border}
        onValueChange={(isNowOn) => {
            void selectionAsync();
            onChange(isNowOn);
        }}
    />
);

export default ToggleSwitch;
