import { configure } from '@testing-library/react-native';

import { SCREEN_TIMEOUT_MS } from '../timeouts';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
    ...jest.requireActual('react-native-reanimated/mock'),
    useReducedMotion: () => true,
}));
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));

// Fixtures store images with the server's code, and this preset leaves its `import()` for a bundler to resolve.
jest.mock('@/functions/src/media/loadSharp', () => ({ loadSharp: async () => jest.requireActual('sharp') }));
jest.mock('react-native-webview', () => ({
    WebView: jest.requireActual('@/tests/support/native/TestWebView').default,
}));

// A DOM component asks for Metro's address, and the preset has no script URL to derive it from.
jest.mock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
    __esModule: true,
    default: () => ({ url: 'http://localhost/', bundleLoadedFromServer: false }),
}));
jest.mock('expo-video', () => {
    const player = {
        status: 'readyToPlay',
        play: () => {},
        pause: () => {},
        addListener: () => ({ remove: () => {} }),
    };
    return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});

// The library's mock never reports a dismissal, which the sheet host waits for.
jest.mock('@lodev09/react-native-true-sheet', () => {
    const libraryMock = jest.requireActual('@lodev09/react-native-true-sheet/mock');
    class TrueSheet extends libraryMock.TrueSheet {
        dismiss = async () => this.props.onDidDismiss();
    }
    return { ...libraryMock, TrueSheet };
});

// Nothing is laid out in Jest, so FlashList is told that it has a tall viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 2000 });
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: measureViewport,
        measureFirstChildLayout: measureViewport,
        measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
    };
});

configure({ asyncUtilTimeout: SCREEN_TIMEOUT_MS });

// Listeners update the screen whenever the emulators answer, which no act() scope can enclose.
beforeAll(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
