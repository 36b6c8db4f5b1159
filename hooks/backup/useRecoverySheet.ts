import { useEffect, useState } from "react";
import { useSaving, type Saving } from "@/hooks/forms/useSaving";
import type { Answer } from "@/hooks/query/useReading";
import { useLocale } from "@/hooks/shell/useLocale";
import { loadCredentials } from "@/lib/backup/credentials";
import { recoverySheet } from "@/lib/backup/recovery-sheet";
import { backupState } from "@/lib/backup/state";
import { read } from "@/lib/db/core";
import { sharePdf } from "@/lib/device/pdf";
import { Refusal } from "@/lib/ledger/refusal";
import type { Printable } from "@/lib/reports/build";
import { announce } from "@/store/feedback";
import { currentLocale, useSettings } from "@/store/settings";

export interface RecoverySheet extends Omit<Saving, "run"> {
  sheet: Answer<Printable>;
  /** Whether it is on screen, and so can be printed. */
  shown: boolean;
  onShown(): void;
  onLost(): void;
  print(): void;
}

async function makeSheet(): Promise<Printable> {
  const credentials = await loadCredentials((await read(backupState.read)).pinHash);
  return recoverySheet(currentLocale(), credentials, useSettings.getState().shopName);
}

export function useRecoverySheet(): RecoverySheet {
  const { t } = useLocale();
  const { run, ...saving } = useSaving();
  // Not a reading, whose cache would keep the secret after the screen has closed.
  const [{ data, failure }, setOutcome] = useState<{ data?: Printable; failure?: unknown }>({});
  const [attempt, setAttempt] = useState(0);
  const [onScreen, setOnScreen] = useState<Printable>();

  useEffect(() => {
    makeSheet().then(
      (sheet) => setOutcome({ data: sheet }),
      (cause: unknown) => setOutcome({ failure: cause }),
    );
  }, [attempt]);

  async function print(sheet: Printable): Promise<void> {
    const delivery = await sharePdf(sheet);
    if (delivery !== "asked") announce({ message: t(`reports.saved.${delivery}`) });
  }

  return {
    ...saving,
    sheet: { data, failure, retry: () => setAttempt(attempt + 1) },
    shown: data !== undefined && data === onScreen,
    onShown: () => setOnScreen(data),
    onLost: () => setOutcome({ failure: new Refusal("common.failed") }),
    print: () => data && run(() => print(data)),
  };
}
