import { Dimensions } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';

import AppProviders from '@/components/shell/AppProviders';

import { VIEWPORTS } from '../viewports';
import { routeContext } from './routeContext';

/** Renders the whole native app on `device`, opened at `location`. */
export const renderApp = (device, location = '/') => {
    const size = { ...VIEWPORTS[device.deviceClass], scale: 2, fontScale: 1 };
    Dimensions.set({ window: size, screen: size });
    return render(
        <AppProviders services={device}>
            <ExpoRoot context={routeContext} location={location} />
        </AppProviders>,
    );
};

/** Waits for an enabled control and presses it. */
export const press = async (name, role = 'button') => {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
};

export const typeInto = async (label, text) => {
    fireEvent.changeText(await screen.findByLabelText(label), text);
};
