const { mkdirSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// Android may carry the ledger straight to a new phone, and may put nothing of the app in Google's cloud.

const DOMAINS = ["root", "file", "database", "sharedpref"].flatMap((name) => [name, `device_${name}`]);
const NOTHING = [...DOMAINS, "external"].map((domain) => `<exclude domain="${domain}" path="." />`);
/** expo-sqlite's folder. Once anything is included, all else is left out: the keystore's items and the alarms too. */
const LEDGERS = 'domain="file" path="SQLite"';

const element = (name, lines) => [`<${name}>`, ...lines.map((line) => `  ${line}`), `</${name}>`];

const RULES = {
  // Android 7 and 8 cannot tell the cloud from a new phone.
  "xml/ledger_backup_rules.xml": element("full-backup-content", NOTHING),
  // Android 9 to 11.
  "xml-v28/ledger_backup_rules.xml": element("full-backup-content", [
    `<include ${LEDGERS} requireFlags="deviceToDeviceTransfer" />`,
  ]),
  // Android 12 and later.
  "xml/ledger_extraction_rules.xml": element("data-extraction-rules", [
    ...element("cloud-backup", NOTHING),
    ...element("device-transfer", [`<include ${LEDGERS} />`]),
  ]),
};

function nameRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    "android:fullBackupContent": "@xml/ledger_backup_rules",
    "android:dataExtractionRules": "@xml/ledger_extraction_rules",
  });
  return config;
}

function writeRules(config) {
  for (const [name, lines] of Object.entries(RULES)) {
    const path = join(config.modRequest.platformProjectRoot, "app/src/main/res", name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, ['<?xml version="1.0" encoding="utf-8"?>', ...lines, ""].join("\n"));
  }
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), ["android", writeRules]);
