const ANDROID_ONLY = {platforms: {ios: null}};

module.exports = {
  dependencies: {
    // iOS syncs through iCloud.
    '@react-native-google-signin/google-signin': ANDROID_ONLY,
    // iOS advances widgets and repeats reminders without running the app.
    'react-native-background-fetch': ANDROID_ONLY,
  },
};
