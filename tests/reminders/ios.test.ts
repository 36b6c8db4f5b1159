import { deviceAlarms } from "@/lib/reminders/alarms.ios";
import { schedulerOn, updateAlarm } from "@/lib/reminders/scheduler";
import { emptyLedger } from "../support/ledger";
import { addNote, at, changeNote, setNow } from "../support/reminders";

const { centre } = jest.requireMock("expo-notifications");
const scheduler = schedulerOn(deviceAlarms);
const pending = () =>
  [...centre.pending.values()].sort((one, other) => one.trigger.date - other.trigger.date);

beforeEach(async () => {
  setNow("2027-01-06T10:00");
  Object.assign(centre, { granted: true, pending: new Map(), showing: [] });
  await emptyLedger();
});

test("the soonest 64 are pending, and are topped up as days pass", async () => {
  await scheduler.schedule(await addNote({ remindAt: at("2027-01-07T09:00"), repeat: "daily" }));
  await scheduler.schedule(await addNote({ title: "Tax", remindAt: at("2027-01-07T12:00") }));
  expect(pending()).toHaveLength(64);
  expect(
    pending()
      .slice(0, 3)
      .map(({ content }) => content.title),
  ).toEqual(["Rent", "Tax", "Rent"]);
  expect(pending().at(-1).trigger).toEqual({ type: "date", date: at("2027-03-10T09:00") });

  setNow("2027-01-08T10:00");
  await scheduler.rescheduleAll();
  expect(pending()).toHaveLength(64);
  expect(pending().at(-1).trigger.date).toBe(at("2027-03-13T09:00"));
});

test("done removes what is pending and what is showing", async () => {
  const note = await addNote({ remindAt: at("2027-01-07T09:00"), repeat: "weekly" });
  await scheduler.schedule(note);
  centre.showing = pending().slice(0, 1);
  await scheduler.rescheduleAll();
  expect(centre.showing).toHaveLength(1);
  await updateAlarm(scheduler, await changeNote(note, { status: "done" }));
  expect([pending(), centre.showing]).toEqual([[], []]);
});

test("a reminder saved while notifications are denied is set once they are allowed", async () => {
  centre.granted = false;
  await scheduler.schedule(await addNote({ remindAt: at("2027-01-07T09:00") }));
  expect([await deviceAlarms.missingPermissions(), pending()]).toEqual([["notifications"], []]);
  centre.granted = true;
  await scheduler.rescheduleAll();
  expect(await deviceAlarms.missingPermissions()).toEqual([]);
  expect(pending()).toHaveLength(1);
});

test("the tap that launched the app opens its note once", async () => {
  const note = await addNote({ remindAt: at("2027-01-07T09:00") });
  await scheduler.schedule(note);
  centre.tapped = { notification: { request: pending()[0] } };
  const open = jest.fn();
  deviceAlarms.listen({ open })();
  deviceAlarms.listen({ open })();
  expect(open.mock.calls).toEqual([[note.id]]);
});
