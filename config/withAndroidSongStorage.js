const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require("expo/config-plugins");

/** AsyncStorage's default of 6 MB holds about a thousand songs; an account may have 10,000. */
const DATABASE_SIZE_MB = 512;

// Only what is listed is backed up: the AsyncStorage database, and so not the secure store.
const INCLUDED_FILES = '<include domain="database" path="." />';
const RULE_FILES = {
  "backup_rules.xml": `<full-backup-content>${INCLUDED_FILES}</full-backup-content>`,
  "data_extraction_rules.xml": [
    "<data-extraction-rules>",
    `<cloud-backup>${INCLUDED_FILES}</cloud-backup>`,
    `<device-transfer>${INCLUDED_FILES}</device-transfer>`,
    "</data-extraction-rules>",
  ].join("\n"),
};

function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}

function withBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

function withBackupRuleFiles(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      for (const [fileName, xml] of Object.entries(RULE_FILES)) {
        await writeFile(path.join(directory, fileName), `${xml}\n`);
      }
      return modConfig;
    },
  ]);
}

/** Makes room for the songs, and includes them in Android's device backups. */
module.exports = function withAndroidSongStorage(config) {
  return withBackupRuleFiles(withBackupAttributes(withDatabaseSize(config)));
};
