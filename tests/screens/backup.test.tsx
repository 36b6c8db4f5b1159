import { act, screen, waitFor } from "@testing-library/react-native";
import { items, setItemAsync } from "expo-secure-store";
import { AppState } from "react-native";
import { backUpNow } from "@/lib/backup/schedule";
import { read } from "@/lib/db/core";
import { countLedger } from "@/lib/db/files";
import { localeFor } from "@/lib/i18n/locale";
import { stageSnapshot } from "@/lib/snapshot/stage";
import { find, launch, settle, tap, type } from "../support/app";
import { ACCESS, freshPhoneAndDatabase, reinstall, setUpAndBackUp, health } from "../support/backup";
import { RECORD } from "../support/firebase";
import { addEntry, addParty } from "../support/ledger";

let firebase;
beforeEach(async () => {
  firebase = await freshPhoneAndDatabase();
  await addEntry({ partyId: await addParty(), amount: 50000 });
});

const entryCount = async () => (await read(countLedger)).entries;
const shows = (testID, text) =>
  waitFor(() => expect(find(testID)).toHaveTextContent(text, { exact: false }), { timeout: 20_000 });

async function enterAccess(button, access = {}) {
  const { url, pin, secret } = { ...ACCESS, ...access };
  await type("backup-url", url);
  await type("backup-pin", pin);
  if (button === "backup-test") await type("backup-pin-again", pin);
  await type("backup-secret", secret);
  await tap(button);
}

async function openFromSettings(row, settings = {}) {
  await launch(settings);
  await tap("settings");
  await tap(row);
}

test.each([
  ["en", "light"],
  ["bn", "dark"],
  ["hi", "light"],
])("setup backs up, a refusal shows, and backup can be turned off (%s, %s)", async (language, theme) => {
  const { t } = localeFor({ language, currencySymbol: "₹" });
  await openFromSettings("backup-setup", { language, theme });
  await enterAccess("backup-test");
  await shows("backup-status", t("backup.status.ok"));
  expect(firebase.get(RECORD)).toMatchObject({ settings: { language }, entries: [{ amount: 50000 }] });

  firebase.forcedStatus = 403;
  await tap("backup-now");
  await shows("backup-status", t("backup.status.failed"));
  await shows("error", t("backup.problem.refused"));

  await tap("backup-off");
  await tap("confirm");
  await shows("backup-status", t("backup.status.off"));
});

test.each([
  ["Database refused access – check rules/secret", () => (firebase.forcedStatus = 401)],
  ["There is no database at this address", () => (firebase.forcedStatus = 404)],
  ["used up its quota", () => (firebase.forcedStatus = 402)],
  ["switched off", () => (firebase.forcedStatus = 423)],
  ["Could not reach the database", () => (firebase.offline = true)],
  ["Update the app.", () => (firebase.newerSchema = true)],
  ["damaged", () => firebase.set(`${RECORD}/entries/0/amount`, "lots")],
  ["damaged", () => firebase.set(`${RECORD}/parties`, null)],
  ["not a copy or backup", () => firebase.set(RECORD, "some text")],
])("a restore that fails says %j and changes nothing", async (message, spoil) => {
  await setUpAndBackUp();
  await addEntry();
  spoil();
  await openFromSettings("restore");
  const before = await health();
  await enterAccess("restore-fetch");
  await shows("error", message);
  expect(await entryCount()).toBe(2);
  expect(await health()).toEqual(before);
});

test("a restore that is not confirmed leaves the ledger, and backup off", async () => {
  await setUpAndBackUp();
  await reinstall();
  await openFromSettings("restore");
  await enterAccess("restore-fetch");
  await shows("question", "1 party, 1 entry");
  await tap("cancel");
  expect([await entryCount(), (await health()).status, items.size]).toEqual([0, "off", 0]);
});

test("a broken keystore does not stand in the way of a restore from first run", async () => {
  await setUpAndBackUp();
  await reinstall();
  setItemAsync.mockRejectedValueOnce(new Error("Could not encrypt the value."));
  await launch({ started: false });
  await tap("restore");
  await enterAccess("restore-fetch");
  await shows("question", "1 entry");
  await tap("confirm");
  await shows("total-get", "$500");
  await tap("settings");
  await shows("backup-status", "Failed");
});

test("setup replaces a backup only after two answers", async () => {
  await setUpAndBackUp();
  await reinstall();
  await openFromSettings("backup-setup");
  await enterAccess("backup-test");
  await shows("question", "1 party, 1 entry");
  await tap("replace-found");
  await tap("cancel");
  expect([firebase.uploads, (await health()).status]).toEqual([1, "off"]);

  await tap("backup-test");
  await shows("question", "1 party, 1 entry");
  await tap("replace-found");
  await tap("confirm");
  await shows("backup-status", "Backed up");
  expect(firebase.get(RECORD).entries).toBeUndefined();
});

test("after an old copy is opened, the newer backup is kept and offered", async () => {
  await setUpAndBackUp();
  const oldCopy = JSON.stringify(firebase.get(RECORD));
  await addEntry();
  await openFromSettings("backup-now");
  await shows("toast", "Backup saved");

  await act(async () => (await stageSnapshot([oldCopy])).replace());
  await shows("error", "ledger was replaced");
  await tap("backup-now");
  await shows("question", "2 entries");
  await tap("restore-found");
  await tap("confirm");
  await shows("total-get", "₹500");
  expect([await entryCount(), (await health()).status, firebase.uploads]).toEqual([2, "ok", 2]);
});

test("leaving the app backs up, and the owner hears of a refusal on coming back", async () => {
  async function goTo(state) {
    AppState.currentState = state;
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
    await settle();
  }
  await setUpAndBackUp();
  await addEntry();
  AppState.addEventListener.mockClear();
  await launch();
  firebase.forcedStatus = 401;
  await goTo("background");
  await goTo("active");
  await shows("backup-notice", "Backup is not working.");
  await tap("backup-see");
  await shows("error", "Database refused access");
});

test("a change that has waited three days is told on the Dashboard, which leads to the cause", async () => {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() - 3 * 86_400_000);
  await setUpAndBackUp();
  await addEntry();
  clock.mockRestore();
  firebase.forcedStatus = 503;
  await backUpNow();
  await launch();
  await shows("backup-notice", "are not in the backup");
  await tap("backup-see");
  await shows("error", "not answering");
  firebase.forcedStatus = null;
  await tap("backup-now");
  await shows("backup-status", "Backed up");
  await tap("back");
  await waitFor(() => expect(screen.queryByTestId("backup-notice")).toBeNull());
});

test("setup walks through the console, shows what is typed, and says that a PIN had no backup", async () => {
  await setUpAndBackUp();
  await reinstall();
  await openFromSettings("backup-setup");
  for (const button of ["setup-steps", "step-next", "step-next"]) await tap(button);
  await shows("setup-step", "locked mode");
  const hidden = () =>
    ["pin", "pin-again", "secret"].map((name) => find(`backup-${name}`).props.secureTextEntry);
  expect(hidden()).toEqual([true, true, true]);
  await tap("show-pin");
  expect(hidden()).toEqual([false, false, true]);
  await enterAccess("backup-test", { pin: "654321" });
  await shows("backup-new", "No backup found for this PIN");
  await shows("backup-status", "Backed up");
  expect(firebase.uploads).toBe(1);
});

test("setup gets past a damaged record, and keeps it in the database", async () => {
  await setUpAndBackUp();
  await reinstall();
  firebase.set(`${RECORD}/entries/0/amount`, "lots");
  const damaged = firebase.get(RECORD);
  await openFromSettings("backup-setup");
  await enterAccess("backup-test");
  await shows("question", "cannot be restored");
  await tap("confirm");
  await shows("backup-status", "Backed up");
  expect(firebase.get(RECORD).entries).toBeUndefined();
  expect(Object.values(firebase.get("backups"))).toContainEqual(damaged);
});

test("Keep both joins two ledgers, and Test my backup then finds them the same", async () => {
  await setUpAndBackUp();
  await reinstall();
  await addEntry({ amount: 30000 });
  await openFromSettings("backup-setup");
  await enterAccess("backup-test");
  await shows("only-mine", "₹300");
  await shows("only-theirs", "₹500");
  await tap("keep-both");
  await shows("backup-status", "Backed up");
  expect([await entryCount(), firebase.get(RECORD).entries.length]).toEqual([2, 2]);
  await tap("test-backup");
  await shows("verdict", "matches this phone");
});

test("the recovery sheet has the URL and the secret, and not the PIN", async () => {
  await setUpAndBackUp();
  await openFromSettings("recovery-sheet");
  const { html } = await waitFor(() => find("report-preview").props.source);
  expect(html).toContain(`<code>${ACCESS.url}</code>`);
  expect(html).toContain(`<code>${ACCESS.secret.replace("&", "&amp;")}</code>`);
  expect(html).not.toContain(ACCESS.pin);
});
