import { stopIfCancelled, type Watch } from "@/lib/snapshot/format";

const STRETCH_MS = 60;

/** To be awaited between the pieces of a long job, with how far it has come, from 0 to 1. */
export type Pace = (done: number) => Promise<void>;

/** Now and then it lets the screen draw, and a tap on Cancel through. */
export function paceOf(watch: Watch): Pace {
  let restedAt = performance.now();
  return async (done) => {
    if (performance.now() - restedAt > STRETCH_MS) {
      watch.onProgress?.(done);
      await new Promise((resolve) => setTimeout(resolve));
      restedAt = performance.now();
    }
    stopIfCancelled(watch);
  };
}

/** For a stage that takes a job from one share to another. */
export function stageOf(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + done * (to - from));
}
