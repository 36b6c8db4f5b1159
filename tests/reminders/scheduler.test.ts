import { waitFor } from "@testing-library/react-native";
import { read, readRevision } from "@/lib/db/core";
import { queueDrained } from "@/lib/db/core/connection";
import { preferences } from "@/lib/db/settings";
import { keepReconciled } from "@/lib/reminders/reconcile";
import { schedulerOn, updateAlarm } from "@/lib/reminders/scheduler";
import { stageSnapshot } from "@/lib/snapshot/stage";
import { addEntry, addParty, deleteNote, deleteParty, emptyLedger } from "../support/ledger";
import {
  addNote,
  at,
  changeNote,
  memoryScheduler,
  moveApp,
  setNow,
  setZone,
  storedNote,
} from "../support/reminders";

let scheduler;

beforeEach(async () => {
  setZone("Asia/Kolkata");
  setNow("2027-01-06T10:00");
  scheduler = memoryScheduler(3);
  await emptyLedger();
});
afterAll(() => setZone());

async function remind(clock, fields = {}) {
  const note = await addNote({ remindAt: at(clock), ...fields });
  await updateAlarm(scheduler, note);
  return note;
}

const edit = async (note, changes) => updateAlarm(scheduler, await changeNote(note, changes));

test("scheduling keeps the alarm's id with the note, and cancelling by it leaves the others", async () => {
  await remind("2027-01-08T09:00", { title: "Tax" });
  const note = await addNote({ remindAt: at("2027-01-06T10:02") });
  const alarmId = await scheduler.schedule(note);
  expect(await storedNote(note.id)).toMatchObject({ alarmId });
  expect(scheduler.rings()).toEqual(["Rent 2027-01-06T10:02", "Tax 2027-01-08T09:00"]);

  await scheduler.cancel(alarmId);
  expect(await storedNote(note.id)).toMatchObject({ alarmId: null });
  expect(scheduler.rings()).toEqual(["Tax 2027-01-08T09:00"]);
});

test.each(["2027-01-06T09:59", "2027-01-06T10:00"])("%s is refused at 10:00", async (clock) => {
  await expect(scheduler.schedule(await addNote({ remindAt: at(clock) }))).rejects.toMatchObject({
    key: "notes.pastTime",
  });
  expect(scheduler.timetables).toEqual([]);
});

test("an edit moves and renames the one alarm, and removing the time cancels it", async () => {
  const note = await remind("2027-01-07T09:00");
  await edit(note, { title: "Shop rent", remindAt: at("2027-01-09T18:30") });
  expect(scheduler.rings()).toEqual(["Shop rent 2027-01-09T18:30"]);
  await edit(note, { remindAt: null });
  expect(scheduler.rings()).toEqual([]);
});

test("done cancels a repeating alarm for good, and reopening takes it up at its next time", async () => {
  const note = await remind("2027-01-07T09:00", { repeat: "weekly" });
  await edit(note, { status: "done" });
  expect(scheduler.timetables.at(-1)).toMatchObject({ noteIds: [], rings: [] });
  await scheduler.rescheduleAll();
  expect(scheduler.rings()).toEqual([]);

  setNow("2027-01-20T10:00");
  await edit(note, { status: "open" });
  expect(scheduler.rings()[0]).toBe("Rent 2027-01-21T09:00");
});

test("a deleted note loses its alarm, even if the app was killed before cancelling it", async () => {
  await deleteNote((await remind("2027-01-07T09:00")).id);
  await scheduler.rescheduleAll();
  expect(scheduler.timetables.at(-1)).toMatchObject({ noteIds: [], rings: [] });
});

test("an overdue note rings no more, but its notification is left showing", async () => {
  const { id } = await remind("2027-01-07T09:00");
  setNow("2027-01-07T09:01");
  await scheduler.rescheduleAll();
  expect(scheduler.timetables.at(-1)).toMatchObject({ noteIds: [id], rings: [] });
});

test("a reminder keeps its clock time in another zone", async () => {
  const { id } = await remind("2027-01-07T09:00");
  setZone("Asia/Dhaka");
  await scheduler.rescheduleAll();
  expect(scheduler.rings()).toEqual(["Rent 2027-01-07T09:00"]);
  expect((await storedNote(id)).remindAt).toBe(Date.parse("2027-01-07T09:00+06:00"));
});

test("setting alarms leaves nothing new to back up", async () => {
  const note = await addNote({ remindAt: at("2027-01-07T09:00") });
  const revision = await read(readRevision);
  await scheduler.cancel(await scheduler.schedule(note));
  await scheduler.rescheduleAll();
  expect(await read(readRevision)).toBe(revision);
});

test("a clock's failure is told with its cause, and does not block the next try", async () => {
  const set = jest.fn().mockRejectedValueOnce(new Error("No space left"));
  const failing = schedulerOn({ capacity: 1, set });
  const note = await addNote({ remindAt: at("2027-01-07T09:00") });
  await expect(failing.schedule(note)).rejects.toMatchObject({
    key: "notes.alarmFailed",
    values: { cause: "No space left" },
  });
  await failing.rescheduleAll();
  expect(set.mock.lastCall[0].rings).toHaveLength(1);
});

test("a slow clock still ends on the latest timetable", async () => {
  const held = [];
  const delays = [50, 0];
  const slow = schedulerOn({
    capacity: 1,
    async set({ noteIds }) {
      await new Promise((resolve) => setTimeout(resolve, delays.shift()));
      held.push(noteIds);
    },
  });
  const note = await addNote({ remindAt: at("2027-01-07T09:00") });
  const scheduling = slow.schedule(note);
  await new Promise((resolve) => setTimeout(resolve));
  await Promise.all([scheduling, slow.cancel(note.id)]);
  expect(held).toEqual([[note.id], []]);
});

describe("while the app runs", () => {
  let stop;
  const eventually = (check) => waitFor(check, { timeout: 30_000 });

  beforeEach(async () => {
    await remind("2027-01-07T09:00");
    scheduler = memoryScheduler(3);
    stop = keepReconciled(scheduler, (failure) => {
      throw failure;
    });
    await eventually(() => expect(scheduler.rings()).toEqual(["Rent 2027-01-07T09:00"]));
  });
  afterEach(() => stop());

  test("a restore swaps the old notes' alarms for the new ones'", async () => {
    const note = {
      title: "Wages",
      body: "",
      remindAt: "2026-12-31T02:30:00.000Z",
      updatedAt: "2026-12-01T00:00:00.000Z",
    };
    const snapshot = {
      schemaVersion: 1,
      exportedAt: "2027-01-01T00:00:00.000Z",
      deviceId: "old-phone",
      settings: { language: "en", currencySymbol: "₹" },
      notes: [
        { ...note, id: "wages", repeat: "monthly", status: "open", alarmId: "of-the-old-phone" },
        { ...note, id: "done", repeat: "daily", status: "done" },
        { ...note, id: "missed", repeat: "none", status: "open" },
      ],
    };
    await (await stageSnapshot([JSON.stringify(snapshot)])).replace();
    await eventually(() =>
      expect(scheduler.rings()).toEqual([
        "Wages 2027-01-31T08:00",
        "Wages 2027-02-28T08:00",
        "Wages 2027-03-31T08:00",
      ]),
    );
  });

  test("a day's promises ring once in the morning, with no name or amount, until the last is paid", async () => {
    const promise = (name, promisedOn) => addParty({ name, openingBalance: 50_000, promisedOn });
    const pay = (partyId) => addEntry({ partyId, direction: "in", amount: 50_000 });
    const [rent, on8, on9] = [
      "Rent 2027-01-07T09:00",
      "Payments are promised for today 2027-01-08T09:00",
      "Payments are promised for today 2027-01-09T09:00",
    ];
    const [ravi, meena] = [await promise("Ravi", "2027-01-08"), await promise("Meena", "2027-01-08")];
    const karim = await promise("Karim", "2027-01-09");
    await eventually(() => expect(scheduler.rings()).toEqual([rent, on8, on9]));

    await pay(ravi);
    await deleteParty(karim);
    await eventually(() => expect(scheduler.rings()).toEqual([rent, on8]));
    await pay(meena);
    await eventually(() => expect(scheduler.rings()).toEqual([rent]));
  });

  test("a new language reaches the alarms", async () => {
    await preferences.save({ language: "bn" });
    moveApp("background");
    await eventually(() => expect(scheduler.timetables.at(-1).language).toBe("bn"));
  });

  test("each return to the app sets the alarms again, and an entry does not", async () => {
    const rescheduleAll = jest.spyOn(scheduler, "rescheduleAll");
    await addEntry({ partyId: await addParty() });
    moveApp("background");
    await queueDrained();
    expect(rescheduleAll).not.toHaveBeenCalled();
    moveApp("active");
    await eventually(() => expect(scheduler.timetables).toHaveLength(2));
  });
});
