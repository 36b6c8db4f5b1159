import { deviceAlarms } from "./alarms";
import { schedulerOn } from "./scheduler";

export const deviceScheduler = schedulerOn(deviceAlarms);
