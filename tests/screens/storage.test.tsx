import { act, screen } from "@testing-library/react-native";
import { read } from "@/lib/db/core";
import { copyState } from "@/lib/db/settings";
import { pickFile } from "@/lib/device/copy-files";
import { downloads } from "@/lib/device/downloads";
import { Refusal } from "@/lib/ledger/refusal";
import { pretendPhone } from "../reports/printer";
import { openText, recordsOf, SAMPLE_TEXT, sampleRecords } from "../storage/support";
import { find, launch, settle, tap, type } from "../support/app";
import { probe } from "../support/expo-sqlite";
import { addEntry, addParty, deleteEntry, emptyLedger, tamper } from "../support/ledger";
import { linger, phone, resetPhone } from "../support/phone-files";

jest.mock("expo-file-system", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-document-picker", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-sharing", () => jest.requireActual("../support/phone-files"));

beforeEach(() => {
  resetPhone();
  pretendPhone();
  return emptyLedger();
});
afterEach(() => {
  probe.beforeStatement = undefined;
  jest.restoreAllMocks();
});

async function tapAndAwait(target, testID) {
  await tap(target);
  await screen.findByTestId(testID, {}, { timeout: 30_000 });
  await settle();
}

test("first run refuses a cut copy, then opens a whole one and ends on the Dashboard", async () => {
  await launch({ started: false });
  phone.picked = SAMPLE_TEXT.slice(0, -20);
  await tapAndAwait("open-copy", "error");
  expect(find("error")).toHaveTextContent(/cut short/);
  phone.picked = SAMPLE_TEXT;
  await tapAndAwait("open-copy", "question");
  expect(find("question")).toHaveTextContent(/2 parties, 4 entries, 2 notes/);
  await tapAndAwait("confirm", "total-get");
  expect(find("total-get")).toHaveTextContent("₹1,299.50");
  expect([...phone.files.keys()]).toEqual([]);
});

test("a second tap while the picker is coming up shows no error, and the copy opens", async () => {
  await launch({ started: false });
  phone.picked = SAMPLE_TEXT;
  const close = linger();
  for (let taps = 0; taps < 2; taps += 1) await tap("open-copy");
  expect(screen.queryByTestId("error")).toBeNull();
  close();
  await tapAndAwait(await screen.findByTestId("confirm", {}, { timeout: 30_000 }), "total-get");
});

test("a picked file has its true size, and one that was never read goes at the next pick", async () => {
  phone.picked = "12345";
  expect(await pickFile()).toMatchObject({ size: 5 });
  phone.picked = undefined;
  expect([await pickFile(), phone.files.size]).toEqual([undefined, 0]);
});

test("a copy goes to Downloads with no picker, and before Android 10 to a folder", async () => {
  await openText(SAMPLE_TEXT);
  await launch();
  await tap("settings");
  await tapAndAwait("save-copy", "store-copy");
  downloads.save.mockRejectedValueOnce(new Error("No space left"));
  await tapAndAwait("store-copy", "error");
  expect((await read(copyState.read)).lastCopyAt).toBeNull();
  await tap("store-copy");
  const [uri, mimeType] = downloads.save.mock.lastCall;
  expect([recordsOf(JSON.parse(phone.files.get(uri))), mimeType]).toEqual([
    sampleRecords(),
    "application/json",
  ]);
  expect((await read(copyState.read)).lastCopyAt).not.toBeNull();

  downloads.canSave.mockReturnValue(false);
  downloads.save.mockResolvedValue(false);
  phone.folder = "content://folder";
  await tapAndAwait("save-copy", "store-copy");
  expect(screen.queryByTestId("store-copy-elsewhere")).toBeNull();
  await tap("store-copy");
  // The app that the first was handed to may still be reading it.
  expect([...phone.files.keys()]).toEqual(
    expect.arrayContaining([uri, expect.stringContaining("content://folder/ledger-")]),
  );
});

test("a copy counts only once it is stored, or the owner says that it was sent", async () => {
  await openText(SAMPLE_TEXT);
  await launch({ theme: "dark" });
  await tap("settings");
  await tapAndAwait("save-copy", "store-copy");
  await tap("store-copy-elsewhere");
  expect((await read(copyState.read)).lastCopyAt).toBeNull();
  await tap("share-copy");
  await tap("cancel");
  expect((await read(copyState.read)).lastCopyAt).toBeNull();
  await tap("share-copy");
  await tap("confirm");
  expect(recordsOf(JSON.parse(phone.shared[0]))).toEqual(sampleRecords());
  expect(screen.getByText(/^Last copy/)).toBeOnTheScreen();

  phone.folder = "content://folder";
  await tapAndAwait("save-copy", "store-copy");
  await tap("store-copy-elsewhere");
  const [, stored] = [...phone.files].find(([uri]) => uri.startsWith("content://folder/ledger-"));
  expect(recordsOf(JSON.parse(stored))).toEqual(sampleRecords());
});

test.each(["bn", "hi"])(
  "a deleted entry is put back, and a wrong total found and repaired (%s)",
  async (language) => {
    const partyId = await addParty();
    await deleteEntry(await addEntry({ partyId }));
    await launch({ language });
    await tap("settings");
    await tap("recently-deleted");
    await tap("put-back");
    expect(screen.queryByTestId("deleted-row")).toBeNull();
    await tap("back");
    await act(() => tamper((sql) => sql.run("UPDATE parties SET total_out = 7")));
    await tapAndAwait("check-ledger", "repair");
    await tapAndAwait("repair", "verdict");
    expect(screen.queryByTestId("repair")).toBeNull();
    expect(await read((sql) => sql.all("SELECT balance FROM parties"))).toEqual([{ balance: 100 }]);
  },
);

test("the nudge shows after 14 days, and goes when dismissed", async () => {
  await addEntry({ partyId: await addParty() });
  await launch();
  expect(screen.queryByTestId("copy-nudge")).toBeNull();
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 14 * 86_400_000);
  await act(() => addEntry());
  await settle();
  await tap("nudge-dismiss");
  expect(screen.queryByTestId("copy-nudge")).toBeNull();
});

test("a full disk keeps the form and its input, and the save works once there is room", async () => {
  await addParty();
  await launch();
  await tap("party-row");
  await tap("gave");
  await type("amount", "500");
  probe.beforeStatement = (statement) => {
    if (statement.startsWith("INSERT")) throw new Error("Error code 13: database or disk is full");
  };
  await tap("save");
  expect(find("error")).toHaveTextContent(/storage is full/);
  expect(find("amount")).toHaveDisplayValue("500");
  probe.beforeStatement = undefined;
  await tap("save");
  expect(find("party-balance")).toHaveTextContent("₹500");
});

test("a screen that throws leaves Try again and Save a copy", async () => {
  await addParty();
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const broken = jest.spyOn(jest.requireActual("@/lib/ledger/money"), "showMoney").mockImplementation(() => {
    throw new Error("broken");
  });
  await launch();
  expect(find("error")).toHaveTextContent(/still in your ledger/);
  expect(find("save-copy")).toBeOnTheScreen();
  broken.mockRestore();
  await tap("retry");
  expect(find("party-row")).toBeOnTheScreen();
});

test("a damaged ledger stops the app, and setting it aside leads to first run", async () => {
  await launch();
  await act(() => read(() => Promise.reject(new Refusal("storage.failure.damaged"))).catch(() => undefined));
  expect(find("error")).toHaveTextContent(/damaged.*kept as it is/s);
  expect(screen.queryByTestId("total-get")).toBeNull();
  await tap("set-aside");
  await tapAndAwait("confirm", "open-copy");
  await tap("earlier-ledgers");
  expect(find("earlier-ledger")).toHaveTextContent(/Set aside/);
  await tap("bring-back");
  await tapAndAwait("confirm", "total-get");
});
