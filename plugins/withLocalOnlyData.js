const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const RULES_RESOURCE = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE_FROM_BACKUP_SWIFT = `    // react-native-mmkv keeps its files in Documents/mmkv, which iCloud backs up by default.
    var storeDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv", isDirectory: true)
    var storeValues = URLResourceValues()
    storeValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storeDirectory, withIntermediateDirectories: true)
    try? storeDirectory.setResourceValues(storeValues)

    // expo-widgets keeps the widget's plan in the app group's preferences.
    if let groupIdentifier = Bundle.main.object(forInfoDictionaryKey: "ExpoWidgetsAppGroupIdentifier") as? String,
      let groupDirectory = FileManager.default.containerURL(forSecurityApplicationGroupIdentifier: groupIdentifier) {
      var planDirectory = groupDirectory.appendingPathComponent("Library/Preferences", isDirectory: true)
      try? FileManager.default.createDirectory(at: planDirectory, withIntermediateDirectories: true)
      try? planDirectory.setResourceValues(storeValues)
    }

`;

/** From Android 12, `allowBackup="false"` no longer stops device-to-device transfer. */
function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    return mod;
  });
}

function withExtractionRulesFile(config) {
  async function writeRulesFile(mod) {
    const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await fs.mkdir(directory, { recursive: true });
    await fs.writeFile(path.join(directory, `${RULES_RESOURCE}.xml`), RULES_XML);
    return mod;
  }
  return withDangerousMod(config, ['android', writeRulesFile]);
}

function withICloudExclusion(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_FROM_BACKUP_SWIFT)) return mod;
    if (!LAUNCH_METHOD_PATTERN.test(contents)) {
      throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions method to patch.');
    }
    mod.modResults.contents = contents.replace(
      LAUNCH_METHOD_PATTERN,
      `$&${EXCLUDE_FROM_BACKUP_SWIFT}`,
    );
    return mod;
  });
}

/** Keeps the stored records and the widget's plan out of cloud backups and device transfers. */
module.exports = function withLocalOnlyData(config) {
  return withPlugins(config, [
    withExtractionRulesAttribute,
    withExtractionRulesFile,
    withICloudExclusion,
  ]);
};
