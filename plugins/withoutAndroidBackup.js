const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidXmlFile = require('./withAndroidXmlFile');

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` does not stop a device-to-device transfer. */
module.exports = function withoutAndroidBackup(config) {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithRules = withAndroidXmlFile(config, {
    filePath: `main/res/xml/${RULES_NAME}.xml`,
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
  return withAndroidManifest(configWithRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });
};
