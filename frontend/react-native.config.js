const { FIREBASE_PACKAGES, hasFirebase } = require('./plugins/firebase-files');

const leftOut = hasFirebase ? [] : FIREBASE_PACKAGES;

module.exports = {
  dependencies: Object.fromEntries(
    leftOut.map((name) => [name, { platforms: { android: null, ios: null } }]),
  ),
};
