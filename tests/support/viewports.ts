export const VIEWPORTS = {
    smallPhone: { width: 360, height: 740 },
    phone: { width: 390, height: 844 },
    tablet: { width: 1180, height: 820 },
    portraitTablet: { width: 820, height: 1180 },
    web: { width: 1440, height: 900 },
};
