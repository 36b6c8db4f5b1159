import { XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import withPhoneTransfer from "../../plugins/with-phone-transfer";

/** What a prebuild would write, after every plugin. */
function introspect(APPLE_TEAM = "") {
  const env = { ...process.env, APPLE_TEAM, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const command = ["expo", "config", "--type", "introspect", "--json"];
  return JSON.parse(execFileSync("npx", command, { env, encoding: "utf8" }))._internal.modResults;
}

let ios, manifest;
beforeAll(() => {
  const results = introspect();
  ({ ios } = results);
  ({ manifest } = results.android.manifest);
});

test("iOS has no push entitlement, and for a free team none at all", () => {
  expect(Object.keys(ios.entitlements)).toEqual(["com.apple.developer.usernotifications.time-sensitive"]);
  expect(introspect("free").ios.entitlements).toEqual({});
});

test("Face ID has its reason", () => {
  expect(ios.infoPlist.NSFaceIDUsageDescription).toBe("To unlock your ledger.");
});

test("of expo-screen-capture's permissions, only the one that it needs to start is left", () => {
  const asked = readFileSync("node_modules/expo-screen-capture/android/src/main/AndroidManifest.xml", "utf8");
  const blocked = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"]);
  expect(asked.match(/android\.permission\.\w+/g).filter((name) => !blocked.includes(name))).toEqual([
    "android.permission.DETECT_SCREEN_CAPTURE",
  ]);
});

test("on every Android the cloud gets nothing, and from Android 9 a new phone gets the ledgers alone", async () => {
  const application = manifest.application[0].$;
  expect(application["android:allowBackup"]).toBe("true");

  const platformProjectRoot = mkdtempSync(join(tmpdir(), "ledger-android-"));
  await withPhoneTransfer({}).mods.android.dangerous({ mods: {}, modRequest: { platformProjectRoot } });
  const rules = (attribute, folder) =>
    XML.readXMLAsync({
      path: `${platformProjectRoot}/app/src/main/res/${application[attribute].replace("@xml", folder)}.xml`,
    });
  const from7 = (await rules("android:fullBackupContent", "xml"))["full-backup-content"];
  const from9 = (await rules("android:fullBackupContent", "xml-v28"))["full-backup-content"];
  const from12 = (await rules("android:dataExtractionRules", "xml"))["data-extraction-rules"];
  rmSync(platformProjectRoot, { recursive: true });

  const ledgers = { domain: "file", path: "SQLite" };
  const nothing = {
    exclude: expect.arrayContaining(
      ["root", "file", "database", "sharedpref"].map((domain) => ({ $: { domain, path: "." } })),
    ),
  };
  expect(from7).toEqual(nothing);
  expect(from9).toEqual({ include: [{ $: { ...ledgers, requireFlags: "deviceToDeviceTransfer" } }] });
  expect(from12).toEqual({ "cloud-backup": [nothing], "device-transfer": [{ include: [{ $: ledgers }] }] });
});
