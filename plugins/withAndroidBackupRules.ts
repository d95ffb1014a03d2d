// Android skips the whole backup of an app whose data exceeds 25 MB, as the tile cache does.
// These rules back up only the AsyncStorage database, which holds the sites and settings.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";

const INCLUDE_RULE = '<include domain="database" path="." />';

/** Read by Android 11 and earlier. */
const BACKUP_RULES_XML = `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`;

/** Read by Android 12 and later. A device-to-device transfer has no rule, so it includes the tiles. */
const EXTRACTION_RULES_XML = `<data-extraction-rules><cloud-backup>${INCLUDE_RULE}</cloud-backup></data-extraction-rules>`;

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, "backup_rules.xml"), BACKUP_RULES_XML);
      await writeFile(join(directory, "extraction_rules.xml"), EXTRACTION_RULES_XML);
      return modConfig;
    },
  ]);

const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$["android:fullBackupContent"] = "@xml/backup_rules";
    application.$["android:dataExtractionRules"] = "@xml/extraction_rules";
    return manifestConfig;
  });

export default withAndroidBackupRules;
