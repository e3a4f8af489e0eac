const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The benchmark bundles the same app on other content, such as the small fixture.
const generatedDir = process.env.BUNDLE_GENERATED_DIR;
if (generatedDir) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name.replace(/^\.\.\/generated(?=\/)/, generatedDir), platform);
}

module.exports = config;
