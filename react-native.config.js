const fs = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = fs.existsSync(
  path.join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

module.exports = {
  // The iOS build phase of Crashlytics fails without GoogleService-Info.plist.
  dependencies: hasIosFirebaseFile
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: null } } },
};
