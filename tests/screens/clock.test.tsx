import { act, waitFor } from "@testing-library/react-native";
import { refreshZone } from "@/lib/device/zone";
import { androidModule } from "@/lib/reminders/android-module";
import { find, launch, settle, tap, type } from "../support/app";
import { addEntry, emptyLedger } from "../support/ledger";
import { addNote, at, moveApp, setNow } from "../support/reminders";
import { setZone } from "../support/zone";

/** Android runs no timer of ours meanwhile, so only the return can tell the app. */
async function whileAsleep(change) {
  act(() => moveApp("background"));
  await settle();
  change();
  act(() => moveApp("active"));
  await settle();
}

beforeEach(async () => {
  setZone("Asia/Kolkata");
  setNow("2027-01-06T23:45");
  androidModule.setTimetable.mockClear();
  await emptyLedger();
});
afterEach(() => Date.now.mockRestore());

test.each([
  ["midnight passes", () => setNow("2027-01-07T07:00")],
  ["the phone enters a zone where it is tomorrow", () => setZone("Asia/Dhaka")],
])("today starts afresh when %s while the app is asleep", async (_, change) => {
  await addEntry({ direction: "in", amount: 50_000, occurredAt: at("2027-01-06T12:00") });
  await launch();
  await tap("tab-cash-book");
  expect(find("today-in")).toHaveTextContent("₹500");
  await whileAsleep(change);
  expect(find("today-in")).toHaveTextContent("₹0");
  await tap("cash-in");
  await type("amount", "20");
  await tap("save");
  expect(find("today-in")).toHaveTextContent("₹20");
});

test("a zone that changes with the app in front leaves a reminder one ring a day, at its clock time", async () => {
  const firstRings = () =>
    JSON.parse(androidModule.setTimetable.mock.lastCall[0])
      .rings.slice(0, 2)
      .map((ring) => ring.at);
  await addNote({ remindAt: at("2027-01-06T23:55"), repeat: "daily" });
  await launch();
  await waitFor(() => expect(firstRings()).toEqual(["2027-01-06T23:55:00", "2027-01-07T23:55:00"]), {
    timeout: 30_000,
  });

  // Android rings the first as its clock jumps past it. The calendar looks at the zone each minute.
  setZone("Asia/Dhaka");
  refreshZone();
  await settle();
  expect(firstRings()).toEqual(["2027-01-07T23:55:00", "2027-01-08T23:55:00"]);
});
