import { useRef, useState } from "react";

export interface Saving {
  busy: boolean;
  /** Why the last job failed. */
  failure: unknown;
  /** Does nothing while another job runs, so a double tap counts once. */
  run(job: () => Promise<unknown>): void;
}

export function useSaving(): Saving {
  const running = useRef(false);
  const [{ busy, failure }, setState] = useState<{ busy: boolean; failure?: unknown }>({ busy: false });

  function run(job: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    // A quick save is over before a spinner could be seen, and is not worth a render.
    const slow = setTimeout(() => setState({ busy: true }), 400);
    void job()
      .then(
        () => setState((state) => (state.busy || state.failure ? { busy: false } : state)),
        (cause: unknown) => setState({ busy: false, failure: cause }),
      )
      .finally(() => {
        clearTimeout(slow);
        running.current = false;
      });
  }

  return { busy, failure, run };
}
