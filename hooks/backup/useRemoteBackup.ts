import { useState } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import { useReplaceLedger } from "@/hooks/storage/useReplaceLedger";
import { restoreAndTurnOn, turnBackupOn } from "@/lib/backup/configure";
import type { Credentials } from "@/lib/backup/credentials";
import { fetchBackup } from "@/lib/backup/download";
import { read } from "@/lib/db/core";
import { countLedger } from "@/lib/db/files";
import { countsInWords } from "@/lib/i18n/counts-words";
import { Refusal } from "@/lib/ledger/refusal";
import type { StagedLedger } from "@/lib/snapshot/stage";
import { ask } from "@/store/feedback";
import { watchTask } from "@/store/task";

type Decision = "restore" | "replace" | "cancel";

/** A backup that is in the way, waiting for the owner's word. */
export interface Offer {
  message: string;
  answer(answer: Decision): void;
}

export interface RemoteBackup {
  offer: Offer | undefined;
  restore(credentials: Credentials): Promise<void>;
  /** Turns backup on, first asking about any record already there. Resolves to whether an upload should follow. */
  claim(credentials: Credentials): Promise<boolean>;
}

/** Resolves to null if there is no backup, and to undefined if the owner cancelled. */
function download(credentials: Credentials): Promise<StagedLedger | null | undefined> {
  return watchTask("backup.fetching", (watch) => fetchBackup(credentials, watch));
}

/** The steps that download the backup and put a question about it. */
export function useRemoteBackup(): RemoteBackup {
  const { t, dayAndTime } = useLocale();
  const replaceLedger = useReplaceLedger();
  const [offer, setOffer] = useState<Offer>();

  function restoreFrom(credentials: Credentials, found: StagedLedger): Promise<void> {
    return restoreAndTurnOn(credentials, found, (alongside) => replaceLedger(found, alongside));
  }

  async function choose(found: StagedLedger): Promise<Decision> {
    const facts = {
      when: dayAndTime(found.exportedAt),
      remote: countsInWords(t, found.counts),
      local: countsInWords(t, await read(countLedger)),
    };
    const choice = await new Promise<Decision>((answer) =>
      setOffer({
        message: `${t("backup.found.remote", facts)}\n\n${t("backup.found.local", facts)}`,
        answer,
      }),
    );
    setOffer(undefined);
    if (choice !== "replace") return choice;
    const sure = await ask({
      title: t("backup.replace.title"),
      message: t("backup.replace.message", facts),
      confirmLabel: t("backup.replace.confirm"),
      destructive: true,
    });
    return sure ? "replace" : "cancel";
  }

  return {
    offer,
    async restore(credentials) {
      const found = await download(credentials);
      if (found === null) throw new Refusal("backup.problem.notFound");
      if (found) await restoreFrom(credentials, found);
    },
    async claim(credentials) {
      const found = await download(credentials);
      if (found === undefined) return false;
      const choice = found ? await choose(found) : "replace";
      if (found && choice === "restore") await restoreFrom(credentials, found);
      else {
        // The backup is about to be overwritten, and may be the only place that holds some entries.
        if (choice === "replace") await found?.keepAs("replacedBackup");
        await found?.discard();
      }
      if (choice === "replace") await turnBackupOn(credentials, found);
      return choice === "replace";
    },
  };
}
