import { screen } from '@testing-library/react-native';

import { getQueryFile } from '@/api/live/queryFile';

import { waitUntil } from '../waitUntil';
import { createTestDevice } from './createTestDevice';
import { renderApp } from './renderApp';

export const waitForQueryFile = ({ deviceStorage }, { userId }, query) =>
    waitUntil(() => deviceStorage.files.has(getQueryFile(userId, query).path));

/** A cold start in airplane mode: only the files of `device` survive, and no media can be fetched. */
export const restartOffline = async ({ deviceClass, deviceStorage }, user, location = '/') => {
    screen.unmount();
    const device = await createTestDevice({ deviceClass, deviceStorage, user });
    const { getUrl } = device.mediaStore;
    let isConnected = false;
    device.connectivity.setConnected(false);
    device.connectivity.subscribe((isNowConnected) => (isConnected = isNowConnected));
    device.mediaStore.getUrl = (key) => (isConnected ? getUrl(key) : Promise.reject(new Error('no network')));
    renderApp(device, location);
    return device;
};

/** The `source` of each stored image on the screen. It is undefined while the image shows its placeholder. */
export const listImageSources = () =>
    screen.UNSAFE_root.findAll(({ props }) => props.recyclingKey !== undefined && 'placeholder' in props).map(
        ({ props }) => [props.source].flat().at(0)?.uri,
    );
