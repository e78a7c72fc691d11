const { expo } = require('@sevenish/mobile/app.json');

const inMobile = (path) => `../../mobile/${path}`;

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  platforms: expo.platforms,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { ...expo.web, favicon: inMobile(expo.web.favicon) },
};
