import { screen } from "@testing-library/react-native";
import { launch, stack, tap, visit } from "../support/app";
import { addCount, addEntry, addParty, deleteEntry, emptyLedger } from "../support/ledger";
import { addNote } from "../support/reminders";

/** A line a screen: its route, a test id that shows once it is drawn, and its params. */
const screens = ({ partyId, entryId, noteId, countId }) => [
  ["Tabs", "cash-in", { screen: "CashBook" }],
  ["Tabs", "note-row", { screen: "Notes" }],
  ["Tabs", "generate", { screen: "Reports" }],
  ["Tabs", "party-row", { screen: "Dashboard" }],
  ["PartyLedger", "entry-row", { partyId }],
  ["PartyChanges", "change-row", { partyId }],
  ["PartyForm", "party-name", { partyId }],
  ["PartyPicker", "party-choice"],
  ["EntryForm", "amount", { entryId }],
  ["Duplicates", "duplicate-pair"],
  ["DrawerForm", "amount", { recordId: countId }],
  ["Collect", "due-row"],
  ["Message", "message-preview", { partyId }],
  ["ReminderWords", "words", { language: "hi" }],
  ["ShopDetails", "shop-name"],
  ["NoteEditor", "note-title", { noteId }],
  ["ReportPreview", "report-preview", { job: { kind: "statement", partyId, period: { unit: "all" } } }],
  ["Settings", "save-copy"],
  ["BackupSetup", "backup-test"],
  ["Restore", "restore-fetch"],
  ["RecentlyDeleted", "deleted-row"],
  ["EarlierLedgers", "back"],
  ["CheckLedger", "verdict"],
  ["CheckPhone", "check-files-passed"],
];

const NOT_WALKED = ["RecoverySheet", "Import"];

test.each([
  ["en", "light"],
  ["bn", "dark"],
  ["hi", "light"],
])("every screen is drawn (%s, %s)", async (language, theme) => {
  await emptyLedger();
  const [partyId] = [await addParty(), await addParty()];
  const entryId = await addEntry({ partyId });
  await deleteEntry(await addEntry({ partyId }));
  const note = await addNote({ remindAt: Date.now() + 3_600_000 });
  const stops = screens({ partyId, entryId, noteId: note.id, countId: await addCount() });

  await launch({ started: false, theme });
  for (const step of [`language-${language}`, "start"]) await tap(step);
  for (const [route, testID, params] of stops) {
    await visit(route, params);
    await screen.findAllByTestId(testID, {}, { timeout: 30_000 });
    expect({ route, errors: screen.queryAllByTestId("error").length }).toEqual({ route, errors: 0 });
    if (route !== "Tabs") await tap("back");
  }

  const listed = [...stops.map(([route]) => route), ...NOT_WALKED];
  expect(
    stack()
      .getState()
      .routeNames.filter((route) => !listed.includes(route)),
  ).toEqual([]);
});
