const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Picks the entry point that Metro would. */
function preferReactNativeEntry(manifest) {
  if (manifest.name === 'react-native') {
    return { ...manifest, exports: undefined };
  }
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
