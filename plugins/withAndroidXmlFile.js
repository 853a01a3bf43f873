const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes the xml2js object `xml` to `filePath`, which is relative to android/app/src. */
module.exports = function withAndroidXmlFile(config, { filePath, xml }) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const outputPath = path.join(mod.modRequest.platformProjectRoot, 'app/src', filePath);
      await XML.writeXMLAsync({ path: outputPath, xml });
      return mod;
    },
  ]);
};
