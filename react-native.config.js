// Firebase's native build steps need its configuration files, so without them it is not linked.
const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: process.env.FIREBASE_CONFIG_DIR
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
