const createProductionConfig = require('../app.config');

/** The native settings are left out: the development client is built from the repository's root. */
module.exports = function createConfig() {
  const { name, slug, scheme, version, userInterfaceStyle, extra } = createProductionConfig();
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { bundler: 'metro', output: 'single' },
    extra,
  };
};
