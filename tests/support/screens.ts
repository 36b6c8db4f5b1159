import { stack } from "./app";
import { addCount, addEntry, addParty, deleteEntry, emptyLedger } from "./ledger";
import { addNote } from "./reminders";

/** A line a screen: its route, a test id that shows once it is drawn, and its params. */
const screensOf = ({ partyId, entryId, noteId, countId }) => [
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
  ["AppLock", "lock-pin"],
  ["Meanwhile", "meanwhile"],
  ["BackupSetup", "backup-test"],
  ["RecoverySheet", "print-sheet"],
  ["Import", "import-text", { from: "pasted" }],
  ["Restore", "restore-fetch"],
  ["RecentlyDeleted", "deleted-row"],
  ["EarlierLedgers", "back"],
  ["CheckLedger", "verdict"],
  ["CheckPhone", "check-files-passed"],
];

/** Fills the ledger with a little of everything, and lists the screens that show it. */
export async function everyScreen() {
  await emptyLedger();
  const [partyId] = [await addParty(), await addParty()];
  const entryId = await addEntry({ partyId, amount: 7531_00, note: "Mustard oil" });
  await deleteEntry(await addEntry({ partyId, amount: 7531_00 }));
  const note = await addNote({ remindAt: Date.now() + 3_600_000 });
  return screensOf({ partyId, entryId, noteId: note.id, countId: await addCount({ amount: 7531_00 }) });
}

export function expectEveryRouteIn(stops) {
  const listed = stops.map(([route]) => route);
  expect(
    stack()
      .getState()
      .routeNames.filter((route) => !listed.includes(route)),
  ).toEqual([]);
}
