const { name, slug, scheme, platforms, ios, android } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  platforms,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
