import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

export interface BackgroundTask {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Call at module scope. Once started, the system runs `job` at most every `minutes`, with no screen mounted. */
export function backgroundTask(name: string, minutes: number, job: () => Promise<void>): BackgroundTask {
  defineTask(name, () =>
    job().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    start: () => registerTaskAsync(name, { minimumInterval: minutes }),
    stop: () => unregisterTaskAsync(name),
  };
}
