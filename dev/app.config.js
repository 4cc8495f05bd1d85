const {
  name,
  slug,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
} = require('../app.config');

// Expo Go and the browser build no native project, so they take none of its settings or plugins.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { favicon: require.resolve('../assets/favicon.png') },
};
