const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

// The same slug and scheme let the app's development build open this entry too.
module.exports = { name, slug, scheme, version, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
