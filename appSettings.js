/** The build-time settings of the native and web apps. They are public: every build contains them. */
const SETTING_NAMES = [
    'LINTEL_FIREBASE_API_KEY',
    'LINTEL_FIREBASE_AUTH_DOMAIN',
    'LINTEL_FIREBASE_PROJECT_ID',
    'LINTEL_FIREBASE_APP_ID',
    'LINTEL_FORCE_LONG_POLLING',
];

module.exports = Object.fromEntries(SETTING_NAMES.map((settingName) => [settingName, process.env[settingName]]));
