import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen, waitFor } from "@testing-library/react-native";
import { requestPermissionsAsync } from "expo-notifications";
import { PALETTES } from "@/constants/colors";
import { androidModule } from "@/lib/reminders/android-module";
import { find, launch, settle, tap, type } from "../support/app";
import { emptyLedger } from "../support/ledger";
import { addNote, at, moveApp, storedNote } from "../support/reminders";

const handed = () => JSON.parse(androidModule.setTimetable.mock.lastCall[0]);
const launchReconciled = () =>
  waitFor(() => expect(androidModule.setTimetable).toHaveBeenCalled(), { timeout: 30_000 });

async function pick(testID, clock) {
  await tap(testID);
  await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(clock)));
}

async function comeBack() {
  act(() => moveApp("active"));
  await settle();
}

beforeEach(async () => {
  jest.clearAllMocks();
  androidModule.missingPermissions.mockResolvedValue([]);
  requestPermissionsAsync.mockResolvedValue({ status: "granted" });
  await emptyLedger();
});

test.each([
  ["en", "light", "Reminders", "Done"],
  ["bn", "dark", "রিমাইন্ডার", "হয়ে গেছে"],
  ["hi", "light", "रिमाइंडर", "हो गया"],
])(
  "a note's alarm reaches the module, until it is done (%s, %s)",
  async (language, theme, channelName, done) => {
    await launch({ language, theme });
    for (const step of ["tab-notes", "add-note", "add-item", "item-done", "item-done"]) await tap(step);
    await type("note-title", "Rent");
    await type("item-text", "Take the receipt");
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    await tap("add-reminder");
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
    await pick("reminder-date", "2190-01-31T00:00");
    await pick("reminder-time", "2190-01-31T09:00");
    for (const step of ["repeat-daily", "repeat-none", "repeat-monthly", "save"]) await tap(step);

    const { noteIds, rings } = handed();
    expect(handed().channelName).toBe(channelName);
    expect(rings.slice(0, 2)).toEqual(
      ["2190-01-31T09:00:00", "2190-02-28T09:00:00"].map((time) => ({
        noteId: noteIds[0],
        title: "Rent",
        at: time,
      })),
    );
    expect((await storedNote(noteIds[0])).items).toEqual([{ text: "Take the receipt", done: false }]);

    for (const step of ["note-row", "note-done", "note-open", "note-done", "save"]) await tap(step);
    expect(handed()).toMatchObject({ noteIds: [], rings: [] });
    expect(screen.getByText(done)).toHaveStyle({ color: PALETTES[theme].gain });
  },
);

test("a done note shows no time, and a new time opens it again", async () => {
  const { id } = await addNote({ remindAt: at("2020-01-31T09:00"), status: "done" });
  await launch();
  for (const step of ["tab-notes", "note-row"]) await tap(step);
  expect(screen.queryAllByTestId(/^(reminder|repeat)-/)).toEqual([]);
  await tap("add-reminder");
  await pick("reminder-date", "2190-01-31T00:00");
  await pick("reminder-time", "2190-01-31T09:00");
  await tap("save");
  expect((await storedNote(id)).status).toBe("open");
  expect(handed().rings).toMatchObject([{ at: "2190-01-31T09:00:00" }]);
});

test("a past time is refused beside an empty title, but does not keep a note from being done", async () => {
  const { id } = await addNote({ remindAt: at("2190-01-31T09:00") });
  await launch();
  for (const step of ["tab-notes", "note-row"]) await tap(step);
  await pick("reminder-date", "2020-01-31T00:00");
  await type("note-title", "");
  await tap("save");
  expect(screen.getAllByTestId("error")).toHaveLength(2);
  await type("note-title", "Rent");
  for (const step of ["note-done", "save"]) await tap(step);
  expect((await storedNote(id)).status).toBe("done");
});

test("deleting a note asks first, and cancels its alarm", async () => {
  const { id } = await addNote({ remindAt: at("2190-01-31T09:00") });
  await launch();
  await launchReconciled();
  for (const step of ["tab-notes", "note-row", "delete", "cancel"]) await tap(step);
  expect(handed().noteIds).toEqual([id]);
  for (const step of ["delete", "confirm"]) await tap(step);
  expect(handed().noteIds).toEqual([]);
  expect(screen.getByText("No notes yet")).toBeOnTheScreen();
});

test("with everything denied the alarm is still set, and the banner leads through each settings page", async () => {
  const missing = ["notifications", "channel", "exactAlarms", "fullScreen"];
  androidModule.missingPermissions.mockImplementation(async () => [...missing]);
  requestPermissionsAsync.mockResolvedValue({ status: "denied" });
  await addNote({ remindAt: at("2190-01-31T09:00") });
  await launch();
  await launchReconciled();
  await tap("tab-notes");
  expect(handed().rings).toHaveLength(1);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();

  while (missing.length > 0) {
    expect(find(`missing-${missing[0]}`)).toBeOnTheScreen();
    await tap("allow-reminders");
    expect(androidModule.openSettings).toHaveBeenLastCalledWith(missing.shift());
    await comeBack();
  }
  expect(screen.queryByTestId("allow-reminders")).toBeNull();
});

test("no banner shows before the first reminder, and then it shows in the editor", async () => {
  androidModule.missingPermissions.mockResolvedValue(["exactAlarms"]);
  await addNote();
  await launch();
  for (const step of ["tab-notes", "note-row"]) await tap(step);
  expect(screen.queryByTestId("allow-reminders")).toBeNull();
  await tap("add-reminder");
  expect(find("missing-exactAlarms")).toHaveTextContent(/ordinary notifications/);
});

test("a tapped reminder opens its note, at launch or above another note's unsaved text", async () => {
  const [rent, tax] = [await addNote(), await addNote({ title: "Tax" })];
  androidModule.takeTappedNote.mockReturnValueOnce(rent.id);
  await launch();
  await launchReconciled();
  await settle();
  expect(find("note-title")).toHaveDisplayValue("Rent");

  await type("note-body", "Half typed");
  for (let taps = 0; taps < 2; taps += 1) {
    androidModule.takeTappedNote.mockReturnValueOnce(tax.id);
    await comeBack();
    expect(find("note-title")).toHaveDisplayValue("Tax");
  }
  await tap("back");
  expect(find("note-body")).toHaveDisplayValue("Half typed");
});

test("when the alarm cannot be set, the note is kept and the owner is told", async () => {
  await launch();
  await launchReconciled();
  for (const step of ["tab-notes", "add-note", "add-reminder"]) await tap(step);
  await type("note-title", "Rent");
  androidModule.setTimetable.mockRejectedValueOnce(new Error("No space left"));
  await tap("save");
  expect(find("error")).toHaveTextContent("Your notes are saved, but their alarms could not be set.");
  expect(find("note-row")).toHaveTextContent(/Rent/);
});
