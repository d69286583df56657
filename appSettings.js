/** The build-time settings of the native and web apps. They are public: every build contains them. */
const SETTING_NAMES = [
    'LINTEL_FIREBASE_API_KEY',
    'LINTEL_FIREBASE_AUTH_DOMAIN',
    'LINTEL_FIREBASE_PROJECT_ID',
    'LINTEL_FIREBASE_APP_ID',
    'LINTEL_FORCE_LONG_POLLING',
    'LINTEL_GOOGLE_IOS_CLIENT_ID',
    'LINTEL_GOOGLE_ANDROID_CLIENT_ID',
    'LINTEL_APPLE_SERVICES_ID',
    'LINTEL_APPLE_RELAY_URL',
    'LINTEL_WEB_SIGN_IN_PROVIDERS',
    'LINTEL_TERMS_URL',
    'LINTEL_PRIVACY_URL',
];

module.exports = Object.fromEntries(SETTING_NAMES.map((settingName) => [settingName, process.env[settingName]]));
