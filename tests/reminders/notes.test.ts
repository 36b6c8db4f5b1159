import { read } from "@/lib/db/core";
import { markNoteSeen, quietNotes, remindingNotes } from "@/lib/db/notes";
import { noteForm, startingFields, suggestedTime } from "@/lib/reminders/note-form";
import { soonestFirst, urgencyOf } from "@/lib/reminders/urgency";
import { emptyLedger, saveNote } from "../support/ledger";
import { addNote, at, setNow, setZone, storedNote } from "../support/reminders";

beforeEach(async () => {
  setZone("Asia/Kolkata");
  setNow("2027-01-06T10:00");
  await emptyLedger();
});
afterAll(() => setZone());

describe("the editor's rules", () => {
  function submit(stored, changes) {
    const shown = startingFields(stored, Date.now());
    const { data, error } = noteForm(shown, stored).safeParse({ ...shown, ...changes });
    return data ?? error.issues.map(({ message }) => message);
  }

  test.each([
    [{ title: "  " }, "rules.titleMissing"],
    [{ title: "র".repeat(81) }, "rules.titleTooLong"],
    [{ body: "x".repeat(2001) }, "rules.bodyTooLong"],
    [{ remindAt: Date.parse("2027-01-06T10:00+05:30") }, "notes.pastTime"],
    [{ remindAt: Date.parse("2027-01-05T10:00+05:30"), repeat: "daily" }, "notes.pastTime"],
    [{ remindAt: Date.UTC(2200, 0, 1) }, "rules.date"],
  ])("refusal %#", (changes, message) => {
    expect(submit(undefined, { title: "Rent", ...changes })).toEqual([message]);
  });

  test("blank items are dropped, and so is a repeat with no time", () => {
    const items = [" Rice ", " "].map((text) => ({ text, done: true }));
    expect(submit(undefined, { title: "Order", items, repeat: "daily" })).toMatchObject({
      items: [{ text: "Rice", done: true }],
      repeat: "none",
    });
  });

  test("an overdue note can be edited without a new time", async () => {
    const stored = await addNote({ remindAt: at("2027-01-01T09:00") });
    expect(submit(stored, { status: "done" })).toMatchObject({ remindAt: stored.remindAt, status: "done" });
    expect(submit(stored, { remindAt: at("2027-01-02T09:00") })).toEqual(["notes.pastTime"]);
  });

  test("a repeating note shows its next time, and keeps its first unless the reminder is changed", async () => {
    const stored = await addNote({ remindAt: at("2027-01-31T09:00"), repeat: "monthly" });
    setNow("2027-02-10T10:00");
    expect(startingFields(stored, Date.now()).remindAt).toBe(at("2027-02-28T09:00"));
    expect(submit(stored, { title: "Shop rent" }).remindAt).toBe(at("2027-01-31T09:00"));
    expect(submit(stored, { repeat: "none" }).remindAt).toBe(at("2027-02-28T09:00"));
  });

  test.each([
    ["2027-01-06T10:20", "2027-01-06T11:00"],
    ["2027-01-06T23:55", "2027-01-07T01:00"],
  ])("at %s a new reminder starts from %s", (now, suggested) => {
    expect(suggestedTime(at(now))).toBe(at(suggested));
  });
});

describe("the list", () => {
  const standing = async ({ id }) => urgencyOf(await storedNote(id), Date.now());

  test("a missed reminder is overdue until its note is done", async () => {
    const note = await addNote({ remindAt: at("2027-01-07T09:00") });
    expect(await standing(note)).toEqual({ state: "open", at: note.remindAt });
    setNow("2027-01-08T10:00");
    await markNoteSeen(note.id);
    expect(await standing(note)).toEqual({ state: "overdue", at: note.remindAt });
    await saveNote(note.id, { ...note, status: "done" });
    expect((await standing(note)).state).toBe("done");
  });

  test("a missed repeat is overdue until its note is opened", async () => {
    const note = await addNote({ remindAt: at("2027-01-07T09:00"), repeat: "daily" });
    setNow("2027-01-09T10:00");
    expect(await standing(note)).toEqual({ state: "overdue", at: at("2027-01-09T09:00") });
    await markNoteSeen(note.id);
    expect(await standing(note)).toEqual({ state: "open", at: at("2027-01-10T09:00") });
  });

  test("reminders order by their next time, not their first", async () => {
    await addNote({ title: "Monthly", remindAt: at("2026-12-20T09:00"), repeat: "monthly" });
    await addNote({ title: "Tomorrow", remindAt: at("2027-01-07T09:00") });
    await addNote({ title: "Missed", remindAt: at("2027-01-05T09:00") });
    const listed = soonestFirst(await read(remindingNotes), Date.now());
    expect(listed.map(({ title }) => title)).toEqual(["Missed", "Tomorrow", "Monthly"]);
  });

  test("the other notes page through once each, open before done", async () => {
    await addNote({ remindAt: at("2027-01-07T09:00") });
    for (const status of ["done", "open", "done", "open", "open"]) await addNote({ status });
    const listed = [];
    for (let page = 0; page < 4; page += 1) {
      listed.push(...(await read((sql) => quietNotes(sql, { after: listed.at(-1), limit: 2 }))));
    }
    expect(listed.map(({ status }) => status)).toEqual(["open", "open", "open", "done", "done"]);
    expect(new Set(listed.map(({ id }) => id)).size).toBe(5);
  });
});
