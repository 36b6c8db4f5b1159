import { act, screen, waitFor } from "@testing-library/react-native";
import { centre, requestPermissionsAsync } from "expo-notifications";
import { Platform } from "react-native";
import { wallClockOf } from "@/lib/reminders/times";
import { find, launch, tap, visit } from "../support/app";
import { addParty, emptyLedger } from "../support/ledger";
import { moveApp, setNow } from "../support/reminders";

const android = Platform.OS === "android" && jest.requireMock("@/lib/reminders/android-module").androidModule;
const PATIENTLY = { timeout: 30_000 };

/** What the system holds, and would show on the lock screen. */
function rings() {
  if (android) return JSON.parse(android.setTimetable.mock.lastCall[0]).rings;
  return [...centre.pending.values()].map(({ content: { title, data }, trigger }) => ({
    ...data,
    title,
    at: wallClockOf(trigger.date),
  }));
}

let partyId;
beforeEach(async () => {
  jest.clearAllMocks();
  centre.granted = true;
  setNow("2027-01-06T10:00");
  await emptyLedger();
  partyId = await addParty({ openingBalance: 50_000 });
});
afterEach(() => Date.now.mockRestore());

test("a promise asks for notifications and reaches the system, and a tap on its ring opens Collect", async () => {
  await launch();
  await visit("PartyLedger", { partyId });
  await tap("will-pay");
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await tap("promise-tomorrow");
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
  const ring = { noteId: "promises", title: "Payments are promised for today", at: "2027-01-07T09:00:00" };
  await waitFor(() => expect(rings()).toEqual([ring]), PATIENTLY);
  screen.unmount();

  if (android) android.takeTappedNote.mockReturnValueOnce(ring.noteId);
  else centre.tapped = { notification: { request: [...centre.pending.values()][0] } };
  await launch();
  expect(await screen.findByTestId("due-row", {}, PATIENTLY)).toHaveTextContent(/Ravi Stores/);
});

test("a promise that cannot ring says so, until notifications are allowed", async () => {
  centre.granted = false;
  if (android) android.missingPermissions.mockResolvedValue(["notifications"]);
  await launch();
  await visit("PartyLedger", { partyId });
  for (const step of ["will-pay", "promise-tomorrow", "will-pay"]) await tap(step);
  expect(find("missing-notifications")).toBeOnTheScreen();

  centre.granted = true;
  if (android) android.missingPermissions.mockResolvedValue([]);
  await act(async () => moveApp("active"));
  expect(screen.queryByTestId("missing-notifications")).toBeNull();
});
