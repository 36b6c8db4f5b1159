import { AndroidConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { resolve } from "node:path";

const MODULES = readdirSync("modules").filter((name) => existsSync(`modules/${name}/android`));

const sourceOf = (module, className) =>
  readFileSync(`modules/${module}/android/src/main/java/${className.replaceAll(".", "/")}.kt`, "utf8");

function expectClass(module, className, parent) {
  const [, inPackage, name] = className.match(/(.*)\.(\w+)$/);
  expect(sourceOf(module, className)).toContain(`package ${inPackage}\n`);
  expect(sourceOf(module, className)).toContain(`\nclass ${name} : ${parent}()`);
}

describe("autolinking", () => {
  let linked;
  beforeAll(() => {
    const command = ["expo-modules-autolinking", "resolve", "--platform", "android", "--json"];
    linked = JSON.parse(execFileSync("npx", command, { encoding: "utf8" })).modules.flatMap(
      ({ projects = [] }) => projects,
    );
  });

  test.each(MODULES)("finds %s, and the class that it names", (module) => {
    const project = linked.find(({ sourceDir }) => sourceDir === resolve("modules", module, "android"));
    expect(project.modules).toHaveLength(1);
    expectClass(module, project.modules[0].classifier, "Module");
  });
});

describe("the reminder module", () => {
  const NAMESPACE = "app.offlineledger.reminders";
  const names = (elements) => elements.map(({ $ }) => $["android:name"]);
  let manifest, application;
  beforeAll(async () => {
    const path = "modules/reminder-alarms/android/src/main/AndroidManifest.xml";
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
    [application] = manifest.application;
  });

  test("asks for just the permissions that it needs, on every Android version", () => {
    expect(manifest["uses-permission"].map(({ $ }) => $)).toEqual(
      [
        "POST_NOTIFICATIONS",
        "RECEIVE_BOOT_COMPLETED",
        "SCHEDULE_EXACT_ALARM",
        "USE_FULL_SCREEN_INTENT",
        "VIBRATE",
      ].map((name) => ({ "android:name": `android.permission.${name}` })),
    );
  });

  test("re-arms after a boot, an update, a new time or zone, and a granted permission", () => {
    expect(names(application.receiver.flatMap((receiver) => receiver["intent-filter"][0].action))).toEqual([
      "android.intent.action.BOOT_COMPLETED",
      "android.intent.action.QUICKBOOT_POWERON",
      "android.intent.action.MY_PACKAGE_REPLACED",
      "android.intent.action.TIME_SET",
      "android.intent.action.TIMEZONE_CHANGED",
      "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
    ]);
  });

  test("shows only the alarm's own activity above the lock screen, in a task of its own", () => {
    const aboveLock = application.activity.filter(({ $ }) => $["android:showWhenLocked"] === "true");
    expect(aboveLock.map(({ $ }) => $)).toMatchObject([
      {
        "android:name": ".AlarmActivity",
        "android:turnScreenOn": "true",
        "android:excludeFromRecents": "true",
        "android:taskAffinity": `${NAMESPACE}.alarm`,
      },
    ]);
  });

  test.each([
    ["receiver", "BroadcastReceiver"],
    ["activity", "Activity"],
  ])("every %s is closed to other apps, and has its class", (kind, parent) => {
    expect(readFileSync("modules/reminder-alarms/android/build.gradle", "utf8")).toContain(
      `namespace "${NAMESPACE}"`,
    );
    for (const { $ } of application[kind]) {
      expect($["android:exported"]).toBe("false");
      expectClass("reminder-alarms", NAMESPACE + $["android:name"], parent);
    }
  });
});

test.each([
  ["reminder-alarms", "reminders.ReminderAlarmsModule", "lib/reminders/android-module.ts"],
  ["downloads", "downloads.DownloadsModule", "lib/device/downloads.ts"],
  ["transfers", "transfers.TransfersModule", "lib/device/transfers.ts"],
])("%s has the name and the functions that the app calls", (module, className, adapter) => {
  const kotlin = sourceOf(module, `app.offlineledger.${className}`);
  const caller = readFileSync(adapter, "utf8");
  const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);
  expect(captures(kotlin, /(?:Name|Function)\S*\("(\w+)"\)/g)).toEqual([
    ...captures(caller, /\("(\w+)"\)/g),
    ...captures(caller, /^ {2}(\w+)\(/gm),
  ]);
});
