import { centre } from "expo-notifications";
import { Platform } from "react-native";
import { answerAlarmTrial, readAlarmTrial, startAlarmTrial } from "@/lib/phone/trial-alarm";
import { TRIAL_RING } from "@/lib/phone/trial-ring";
import { deviceAlarms } from "@/lib/reminders/alarms";
import { deviceScheduler } from "@/lib/reminders/device-scheduler";
import { wallClockOf } from "@/lib/reminders/times";
import { emptyLedger } from "../support/ledger";
import { addNote, at, setNow } from "../support/reminders";

const android = Platform.OS === "android" && jest.requireMock("@/lib/reminders/android-module").androidModule;
const TRIAL = `${TRIAL_RING} 2027-01-06T10:01:00`;

/** What the phone holds. */
function rings() {
  if (android)
    return JSON.parse(android.setTimetable.mock.lastCall[0]).rings.map((ring) => `${ring.noteId} ${ring.at}`);
  return [...centre.pending.values()].map(
    ({ content, trigger }) => `${content.data.noteId} ${wallClockOf(trigger.date)}`,
  );
}

const verdict = async () => (await readAlarmTrial()).outcome.words.split(".").at(-1);

beforeEach(() => {
  setNow("2027-01-06T10:00:00");
  centre.pending.clear();
  return emptyLedger();
});

test("it takes no place from a full timetable, and no change of the reminders takes its own", async () => {
  await deviceScheduler.schedule(await addNote({ remindAt: at("2027-01-06T10:00:30"), repeat: "daily" }));
  const reminders = rings();
  await startAlarmTrial();
  expect(rings().sort()).toEqual([...reminders, TRIAL].sort());
  expect(rings()).toHaveLength(deviceAlarms.capacity);

  const alarmId = await deviceScheduler.schedule(await addNote({ remindAt: at("2027-01-06T10:01") }));
  expect(rings()).toEqual(expect.arrayContaining([TRIAL, `${alarmId} 2027-01-06T10:01:00`]));
  await deviceScheduler.cancel(alarmId);
  await deviceScheduler.rescheduleAll();
  expect(rings()).toContain(TRIAL);

  setNow("2027-01-06T10:02");
  await deviceScheduler.rescheduleAll();
  expect(rings()).not.toContain(TRIAL);
});

test.each([
  [TRIAL_RING, []],
  ["a-note", [["a-note"]]],
])("a tap on %s opens %j", (noteId, opened) => {
  if (android) android.takeTappedNote.mockReturnValueOnce(noteId);
  else centre.tapped = { notification: { request: { content: { data: { noteId } } } } };
  const open = jest.fn();
  deviceAlarms.listen({ open })();
  expect(open.mock.calls).toEqual(opened);
});

test("it passes only on the owner's word, and is forgotten after a day", async () => {
  expect(await verdict()).toBe("untried");
  await startAlarmTrial();
  expect(await readAlarmTrial()).toMatchObject({ secondsLeft: 60 });
  if (android) android.soundedAt.mockResolvedValue(at("2027-01-06T10:01:02"));
  setNow("2027-01-06T10:03");
  expect(await verdict()).toBe("ask");
  await answerAlarmTrial(false);
  expect(await verdict()).toBe("unnoticed");
  await answerAlarmTrial(true);
  expect(await verdict()).toBe("passed");
  setNow("2027-01-07T10:03");
  expect(await verdict()).toBe("untried");
});

if (android) {
  test.each([
    ["never sounded", null],
    ["last sounded in an earlier trial", at("2027-01-06T09:00")],
    ["sounded a minute late", at("2027-01-06T10:02")],
  ])("one that %s fails, and opening the app does not ring it", async (_, soundedAt) => {
    await startAlarmTrial();
    android.soundedAt.mockResolvedValue(soundedAt);
    setNow("2027-01-06T10:03");
    await deviceScheduler.rescheduleAll();
    expect(JSON.parse(android.setTimetable.mock.lastCall[0]).noteIds).toEqual([]);
    expect(await verdict()).toBe("failed");
  });

  test("one that cannot be set is not waited for", async () => {
    android.setTimetable.mockRejectedValueOnce(new Error("No space left"));
    await expect(startAlarmTrial()).rejects.toMatchObject({ values: { cause: "No space left" } });
    expect(await verdict()).toBe("untried");
  });
}
