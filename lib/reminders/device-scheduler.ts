import { withTrialRing } from "@/lib/phone/trial-ring";
import { deviceAlarms } from "./alarms";
import { schedulerOn } from "./scheduler";

export const deviceScheduler = schedulerOn({
  // One place is the trial alarm's, so that it never takes a reminder's.
  capacity: deviceAlarms.capacity - 1,
  set: async (timetable) => deviceAlarms.set(await withTrialRing(timetable)),
});
