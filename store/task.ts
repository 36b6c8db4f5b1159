import { create } from "zustand";
import type { TextKey } from "@/lib/i18n/resources";
import type { Watch } from "@/lib/snapshot/format";

export interface Task {
  title: TextKey;
  done?: number;
  cancel?(): void;
}

/** The long job that the owner is waiting for, if any. */
export const useTask = create<{ task: Task | null }>(() => ({ task: null }));

async function showWhile<Result>(task: Task, job: () => Promise<Result>): Promise<Result> {
  useTask.setState({ task });
  try {
    return await job();
  } finally {
    useTask.setState({ task: null });
  }
}

/** Shows a dialog until a job ends that cannot be stopped half way. */
export function waitFor<Result>(title: TextKey, job: () => Promise<Result>): Promise<Result> {
  return showWhile({ title }, job);
}

const NOTICEABLE_MS = 300;

/** Like `waitFor`, for a job that is nearly always too quick for a dialog. */
export function waitIfSlow<Result>(title: TextKey, job: Promise<Result>): Promise<Result> {
  const slow = setTimeout(() => void waitFor(title, () => job).catch(() => undefined), NOTICEABLE_MS);
  return job.finally(() => clearTimeout(slow));
}

/** Shows a job's progress, with Cancel. Resolves to undefined if that stopped it. */
export function watchTask<Result>(
  title: TextKey,
  job: (watch: Watch) => Promise<Result>,
): Promise<Result | undefined> {
  const control = new AbortController();
  const task = { title, cancel: () => control.abort() };

  function onProgress(share: number): void {
    const done = Math.floor(share * 100) / 100;
    if (done !== useTask.getState().task?.done) useTask.setState({ task: { ...task, done } });
  }

  return showWhile(task, () => job({ signal: control.signal, onProgress })).catch((failure: unknown) => {
    if (!control.signal.aborted) throw failure;
    return undefined;
  });
}
