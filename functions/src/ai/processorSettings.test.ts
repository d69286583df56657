import { readProcessorSettings } from './processorSettings';

const REQUIRED_SETTINGS = {
    LINTEL_AI_BASE_URL: 'https://processor.example/v1/',
    LINTEL_AI_API_KEY: 'key',
    LINTEL_AI_NAME: 'Example AI',
    LINTEL_AI_IMAGE_MODEL: 'image-model',
    LINTEL_AI_VIDEO_MODEL: 'video-model',
};

const readWith = (settings) => {
    jest.replaceProperty(process, 'env', { ...REQUIRED_SETTINGS, ...settings });
    return readProcessorSettings();
};

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is missing', (settingName) => {
    expect(() => readWith({ [settingName]: '' })).toThrow(settingName);
});

test('names a setting that is malformed', () => {
    expect(() => readWith({ LINTEL_AI_IMAGE_SIZES: '1024 by 1024' })).toThrow('LINTEL_AI_IMAGE_SIZES');
});

test('parses the address and the lists', () => {
    expect(readWith({ LINTEL_AI_IMAGE_SIZES: '512x768, 768x512' })).toMatchObject({
        baseUrl: 'https://processor.example/v1',
        imageSizes: [
            { width: 512, height: 768 },
            { width: 768, height: 512 },
        ],
        clipSeconds: [4, 8, 12],
        resultOrigins: [],
    });
});
