const { version } = require('./package.json');

module.exports = {
  name: 'Rooflamp',
  slug: 'rooflamp',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
