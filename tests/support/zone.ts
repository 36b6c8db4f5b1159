import { runInThisContext } from "node:vm";

// Jest gives a test a copy of `process`, whose TZ changes nothing.
const { env } = runInThisContext("process");
const machineZone = env.TZ;

/** Sets the phone's time zone, until the test ends. */
export function setZone(zone: string) {
  env.TZ = zone;
}

afterEach(() => {
  if (machineZone === undefined) delete env.TZ;
  else env.TZ = machineZone;
});
