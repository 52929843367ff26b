const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = require('../app.json').expo;

// Icons and config plugins are left out: their paths are relative to app.json, and only a native build reads them.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['web'],
};
