const { version } = require('../package.json');

module.exports = {
  name: 'Prelift',
  slug: 'prelift',
  scheme: 'prelift',
  version,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/splash-icon.png' },
};
