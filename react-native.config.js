// Crashlytics adds an Xcode build phase that uploads symbols and needs GoogleService-Info.plist.
module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_PLIST
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
