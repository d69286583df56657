const { expo: rootConfig } = require('../app.json');

module.exports = {
    name: rootConfig.name,
    slug: rootConfig.slug,
    version: rootConfig.version,
    platforms: ['web'],
    web: { output: 'single', favicon: '../assets/icon.png', themeColor: rootConfig.backgroundColor },
    extra: require('../appSettings'),
};
