const { getDefaultConfig } = require('expo/metro-config');

// Without this file, Expo would use ../metro.config.js, whose project root is the phone app's.
module.exports = getDefaultConfig(__dirname);
