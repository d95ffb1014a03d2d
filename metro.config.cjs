const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(module.path);
config.resolver.assetExts.push("pmtiles");

module.exports = config;
