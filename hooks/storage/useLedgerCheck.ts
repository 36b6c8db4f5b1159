import { useEffect, useState } from "react";
import { checkLedger, repairFigures, type Finding } from "@/lib/snapshot/check";
import { waitFor, watchTask } from "@/store/task";

interface Outcome {
  /** Absent while the check runs, and if it was cancelled or failed. */
  finding?: Finding;
  failure?: unknown;
  running?: boolean;
}

export interface LedgerCheck extends Outcome {
  check(): void;
  repair(): void;
}

function runCheck(show: (outcome: Outcome) => void, first?: Promise<void>): void {
  Promise.resolve(first)
    .then(() => watchTask("storage.check.running", checkLedger))
    .then(
      (finding) => show({ finding }),
      (failure: unknown) => show({ failure }),
    );
}

/** Checks the ledger as the screen opens. */
export function useLedgerCheck(): LedgerCheck {
  const [outcome, setOutcome] = useState<Outcome>({ running: true });
  useEffect(() => runCheck(setOutcome), []);

  function restart(first?: Promise<void>): void {
    setOutcome({ running: true });
    runCheck(setOutcome, first);
  }

  return {
    ...outcome,
    check: () => restart(),
    repair: () => restart(waitFor("storage.check.repairing", repairFigures)),
  };
}
