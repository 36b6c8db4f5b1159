import { act, fireEvent, screen } from "@testing-library/react-native";
import { requestPermissionsAsync } from "expo-contacts";
import { presentContactPickerAsync } from "expo-contacts/legacy";
import { openSettings } from "expo-linking";
import { centre } from "expo-notifications";
import { read } from "@/lib/db/core";
import { pretendPhone } from "../reports/printer";
import { find, keyboardIsUp, launch, raiseKeyboard, settle, tap, visit } from "../support/app";
import { addEntry, emptyLedger } from "../support/ledger";
import { phone, resetPhone } from "../support/phone-files";
import { addNote, at, moveApp } from "../support/reminders";

jest.mock("expo-file-system", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-sharing", () => jest.requireActual("../support/phone-files"));
jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => undefined) }));

beforeEach(() => {
  resetPhone();
  pretendPhone();
  centre.granted = true;
  return emptyLedger();
});

test.each([
  [
    { firstName: "Meena", lastName: "Devi", phoneNumbers: [{ number: "98765 43210" }] },
    "Meena Devi",
    "98765 43210",
  ],
  [{ company: "Ravi Stores" }, "Ravi Stores", ""],
  [null, "", ""],
])("a contact is picked with no access to the others: %j", async (contact, name, number) => {
  presentContactPickerAsync.mockResolvedValueOnce(contact);
  await launch();
  for (const step of ["add-party", "party-contacts"]) await tap(step);
  expect(screen.queryByTestId("error")).toBeNull();
  expect([find("party-name").props.value, find("party-phone").props.value]).toEqual([name, number]);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test("the date wheel takes the keyboard's place, and changes only the day", async () => {
  const entryId = await addEntry({ occurredAt: at("2026-03-05T15:48") });
  await launch();
  await visit("EntryForm", { entryId });
  await raiseKeyboard();
  await tap("entry-date");
  expect(keyboardIsUp()).toBe(false);
  fireEvent(find("wheel"), "valueChange", {}, new Date("2026-03-02T00:00"));
  for (const step of ["close-wheel", "save"]) await tap(step);
  expect(await read((sql) => sql.all("SELECT occurred_at AS at FROM entries"))).toEqual([
    { at: at("2026-03-02T15:48") },
  ]);
});

test("with no Downloads, a PDF is saved through the share sheet and a copy to a folder", async () => {
  await addEntry();
  await launch();
  await visit("ReportPreview", { job: { kind: "history", scope: "cash", period: { unit: "all" } } });
  fireEvent(find("report-preview"), "loadEnd");
  await tap("report-save");
  expect(phone.shared).toEqual([expect.stringContaining("<!DOCTYPE html>")]);

  phone.folder = "file:///iCloud";
  for (const step of ["back", "settings", "save-copy"]) await tap(step);
  await screen.findByTestId("store-copy", {}, { timeout: 30_000 });
  expect(screen.queryByTestId("store-copy-elsewhere")).toBeNull();
  await tap("store-copy");
  expect([...phone.files.keys()]).toContainEqual(expect.stringMatching(/^file:\/\/\/iCloud\/ledger-.*json$/));
  expect(find("ledger-home")).toHaveTextContent(/iCloud Backup/);
});

test("refused notifications show a banner that leads to Settings, and goes once they are allowed", async () => {
  centre.granted = false;
  await addNote({ remindAt: at("2190-01-31T09:00") });
  await launch();
  for (const step of ["tab-notes", "allow-reminders"]) await tap(step);
  expect(openSettings).toHaveBeenCalledTimes(1);
  centre.granted = true;
  act(() => moveApp("active"));
  await settle();
  expect(screen.queryByTestId("allow-reminders")).toBeNull();
});
