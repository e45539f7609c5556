const productionConfig = require('@fanlight/mobile/app.config');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  icon: '../mobile/assets/icon.png',
  android: { package: productionConfig.android.package },
  web: { favicon: '../mobile/assets/icon.png' },
  // Plugins configure native builds, which are made from mobile/.
  plugins: [],
  extra: {},
};
