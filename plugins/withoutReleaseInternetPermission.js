const withAndroidXmlFile = require('./withAndroidXmlFile');

/**
 * Removes INTERNET from the release variant only: a debug build loads its bundle over the network.
 * Billing calls go to the Google Play app, which has its own network access.
 */
module.exports = function withoutReleaseInternetPermission(config) {
  const manifest = {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': {
      $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    },
  };
  return withAndroidXmlFile(config, { filePath: 'release/AndroidManifest.xml', xml: { manifest } });
};
