import { deviceAlarms } from "@/lib/reminders/alarms.web";

test("a timetable that arrives just after its ring does not show that ring again", async () => {
  jest.useFakeTimers({ now: 0 });
  const show = jest.fn();
  const stop = deviceAlarms.listen({ show, open: jest.fn() });
  const rings = [1000, 5000].map((at) => ({ noteId: "till", title: "Count the till", at }));
  const timetable = { language: "en", noteIds: ["till"], rings };
  await deviceAlarms.set(timetable);
  jest.advanceTimersByTime(1001);
  await deviceAlarms.set(timetable);
  jest.advanceTimersByTime(5000);
  stop();
  expect(show.mock.calls.flat()).toEqual(rings);
});
