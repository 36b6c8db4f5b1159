import type { BackgroundTask } from "./background-task";

/** A browser runs nothing once its page is closed. */
export function backgroundTask(): BackgroundTask {
  return { start: async () => undefined, stop: async () => undefined };
}
