const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// The app would otherwise fail on the phone: at launch without a URL, and on each request with plain HTTP.
if (process.env.NODE_ENV === 'production' && !/^https:\/\//i.test(apiUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a release bundle, but is '${apiUrl}'`);
}

module.exports = {
  // Expo's defaults, plus the id with which Sentry matches a bundle to its source map.
  ...getSentryExpoConfig(__dirname),
  // A release inlines these values, and Metro's cache would otherwise keep those of an earlier build.
  cacheVersion: JSON.stringify([apiUrl, process.env.EXPO_PUBLIC_SENTRY_DSN]),
};
