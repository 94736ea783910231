const { expo } = require('../app.json')

// The release configuration, with its asset paths made relative to this directory.
const releaseConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'))

module.exports = {
  ...releaseConfig,
  name: 'Smaran Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...releaseConfig.ios, bundleIdentifier: 'app.smaran.dev' },
  android: { ...releaseConfig.android, package: 'app.smaran.dev' },
  web: { favicon: require.resolve(releaseConfig.icon) },
  // That plugin forbids plain HTTP, which the local server uses.
  plugins: releaseConfig.plugins.filter(([name]) => name !== 'expo-build-properties'),
}
