import { act, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { printToFileAsync } from "expo-print";
import { getItemAsync, items, setItemAsync } from "expo-secure-store";
import { Share } from "react-native";
import { read, readRevision } from "@/lib/db/core";
import { androidModule } from "@/lib/reminders/android-module";
import { pretendPhone, printPlainly } from "../reports/printer";
import { find, launch, settle, tap } from "../support/app";
import { databaseFolder } from "../support/expo-sqlite";
import { addEntry, addParty, emptyLedger } from "../support/ledger";
import { phone, resetPhone } from "../support/phone-files";
import { addNote, at, moveApp, setNow } from "../support/reminders";

jest.mock("expo-file-system", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-sharing", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => undefined) }));

// tests/browser/check-phone.spec.ts holds the same reading to a real PDF.
const pdfWith = (...scripts) =>
  printPlainly({
    html: `%PDF-1.4 ${scripts.map((script) => `/BaseFont /AAAAAA+NotoSans${script}-Regular`).join(" ")}`,
  });

const shows = (testID) => screen.findByTestId(testID, {}, { timeout: 30_000 });
const rows = (verdict) =>
  screen
    .queryAllByTestId(new RegExp(`^check-\\w+-${verdict}$`))
    .map(({ props }) => props.testID.split("-")[1]);

async function openCheck() {
  await launch();
  for (const step of ["settings", "check-phone"]) await tap(step);
}

async function sharedResult() {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await tap("share-result");
  return share.mock.lastCall[0].message;
}

beforeEach(async () => {
  resetPhone();
  pretendPhone();
  printToFileAsync.mockImplementation(() => pdfWith("Bengali", "Devanagari"));
  androidModule.missingPermissions.mockResolvedValue([]);
  androidModule.hindrances.mockResolvedValue([]);
  setNow("2027-01-06T10:00");
  await emptyLedger();
});
afterEach(() => Date.now.mockRestore());

test("a sound phone passes, nothing is left behind, and the result holds nothing of the ledger", async () => {
  await addEntry({ partyId: await addParty({ phone: "98765" }), amount: 432_100, note: "Rice" });
  await addNote({ remindAt: at("2027-02-01T09:00") });
  const traces = async () => [
    await read(readRevision),
    databaseFolder().map(({ name }) => name),
    [...phone.files.keys()],
    [...items.keys()],
  ];
  await launch();
  const before = await traces();
  for (const step of ["settings", "check-phone"]) await tap(step);
  await shows("phone-alarmLeft");
  expect(rows("passed")).toEqual([
    "permissions",
    "battery",
    "volume",
    "database",
    "keystore",
    "files",
    "pdf",
  ]);
  expect(await traces()).toEqual(before);
  expect(printToFileAsync.mock.lastCall[0].html).toMatch(/লক্ষ্মী.*लक्ष्मी/);

  const result = await sharedResult();
  expect(result.match(/^✓/gm)).toHaveLength(7);
  expect(result).not.toMatch(/Ravi|98765|4,?321|Rice|Rent/);
  await tap("show-pdf");
  expect(phone.shared).toEqual([expect.stringMatching(/^%PDF/)]);
});

test.each([
  [
    ["keystore"],
    "Keystore is locked",
    () => setItemAsync.mockRejectedValueOnce(new Error("Keystore is locked")),
  ],
  [["keystore"], "could not be kept", () => getItemAsync.mockResolvedValueOnce(null)],
  [["files", "pdf"], "No space left", () => (phone.full = true)],
  [["pdf"], "[Devanagari]", () => printToFileAsync.mockImplementationOnce(() => pdfWith("Bengali"))],
  [
    ["pdf"],
    "Not a PDF (0 bytes)",
    () => printToFileAsync.mockImplementationOnce(() => printPlainly({ html: "" })),
  ],
  [
    ["battery"],
    "could not be checked",
    () => androidModule.hindrances.mockRejectedValueOnce(new Error("Lost")),
  ],
])("only %j fails, says %j, and passes once mended", async (failing, cause, spoil) => {
  await launch();
  await tap("settings");
  spoil();
  await tap("check-phone");
  await shows("phone-failed");
  expect(rows("failed")).toEqual(failing);
  expect(await sharedResult()).toContain(cause);
  phone.full = false;
  await tap("check-again");
  await shows("phone-alarmLeft");
});

test("what would silence a reminder leads to its settings, and is read again on the way back", async () => {
  androidModule.missingPermissions.mockResolvedValue(["exactAlarms", "fullScreen"]);
  androidModule.hindrances.mockResolvedValue(["battery", "volume"]);
  await openCheck();
  await shows("phone-failed");
  expect(rows("failed")).toEqual(["permissions", "battery", "volume"]);
  for (const step of ["allow-reminders", "free-battery"]) await tap(step);
  expect(androidModule.openSettings).toHaveBeenCalledWith("exactAlarms");
  expect(openSettings).toHaveBeenCalledTimes(1);

  androidModule.missingPermissions.mockResolvedValue([]);
  androidModule.hindrances.mockResolvedValue(["volume"]);
  act(() => moveApp("active"));
  await settle();
  expect(rows("failed")).toEqual(["volume"]);
});

test("the alarm is judged after the app has been closed and opened again", async () => {
  await openCheck();
  await shows("phone-alarmLeft");
  await tap("try-alarm");
  expect(find("alarm-countdown")).toHaveTextContent("60 s");
  screen.unmount();

  androidModule.soundedAt.mockResolvedValue(at("2027-01-06T10:01:01"));
  setNow("2027-01-06T10:05");
  await openCheck();
  await tap("alarm-rang");
  await shows("phone-passed");
  expect(await sharedResult()).toContain("✓ Test alarm");
});
