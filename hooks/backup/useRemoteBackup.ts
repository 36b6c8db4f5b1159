import { useState } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import { useReplaceLedger } from "@/hooks/storage/useReplaceLedger";
import { keepBoth, restoreAndTurnOn, turnBackupOn, undoKeepBoth } from "@/lib/backup/configure";
import type { Credentials } from "@/lib/backup/credentials";
import { DamagedBackup, fetchBackup, orDamaged, type FoundBackup } from "@/lib/backup/download";
import { noveltiesInWords } from "@/lib/backup/novelty-words";
import type { Comparison } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { countLedger, holdsAnything, type Census } from "@/lib/db/files";
import { countsInWords } from "@/lib/i18n/counts-words";
import { describeFailure } from "@/lib/i18n/translator";
import { Refusal } from "@/lib/ledger/refusal";
import { ask, offerUndo } from "@/store/feedback";
import { currentLocale, loadSettings } from "@/store/settings";
import { waitFor, waitIfSlow, watchTask } from "@/store/task";

type Decision = "keepBoth" | "restore" | "replace" | "cancel";

/** A backup that is in the way, waiting for the owner's word. */
export interface Offer {
  found: FoundBackup;
  local: Census;
  /** Null if the phone holds nothing. */
  comparison: Comparison | null;
  answer(answer: Decision): void;
}

export interface RemoteBackup {
  offer: Offer | undefined;
  restore(credentials: Credentials): Promise<void>;
  /** Turns backup on, first asking about any record already there. Resolves to whether an upload should follow. */
  claim(credentials: Credentials): Promise<boolean>;
}

type Fetched = Pick<Offer, "found" | "comparison">;

/** Resolves to null if there is no backup, and to undefined if the owner cancelled. */
async function download(credentials: Credentials): Promise<Fetched | null | undefined> {
  const found = await watchTask("backup.fetching", (watch) => fetchBackup(credentials, watch));
  if (!found) return found;
  let comparison: Offer["comparison"] | undefined;
  try {
    comparison = (await read(holdsAnything)) ? await watchTask("backup.comparing", found.compare) : null;
  } finally {
    if (comparison === undefined) await found.discard();
  }
  return comparison === undefined ? undefined : { found, comparison };
}

export async function takeKeepBothBack(): Promise<void> {
  await waitIfSlow("backup.both.undoing", undoKeepBoth().then(loadSettings));
}

async function join(credentials: Credentials, found: FoundBackup): Promise<boolean> {
  const changed = await watchTask("backup.both.joining", (watch) => keepBoth(credentials, found, watch));
  if (changed) {
    // The language may have come from the other phone.
    await loadSettings();
    offerUndo(currentLocale().t("backup.both.done"), takeKeepBothBack);
  }
  return changed !== undefined;
}

/** The steps that download the backup and put a question about it. */
export function useRemoteBackup(): RemoteBackup {
  const locale = useLocale();
  const { t, dayAndTime } = locale;
  const replaceLedger = useReplaceLedger();
  const [offer, setOffer] = useState<Offer>();

  function restoreFrom(credentials: Credentials, { found, comparison }: Fetched): Promise<void> {
    const unsent = comparison ? noveltiesInWords(locale, comparison.mine) : [];
    const remarks = [
      found.changesLost && t("backup.changesLost"),
      unsent.length > 0 && [t("backup.restore.putsAside"), ...unsent].join("\n• "),
      t("backup.restore.turnsOn"),
    ];
    return restoreAndTurnOn(credentials, found, (alongside) =>
      replaceLedger(found, { alongside, remarks, done: "backup.restore.done" }),
    );
  }

  const askToReplace = (title: string, message: string): Promise<boolean> =>
    ask({ title, message, confirmLabel: t("backup.replace.confirm"), destructive: true });

  async function replaceDamaged(credentials: Credentials, damaged: DamagedBackup): Promise<boolean> {
    const message = `${describeFailure(t, damaged)}\n\n${t("backup.damaged.message")}`;
    if (!(await askToReplace(t("backup.damaged.title"), message))) return false;
    await waitFor("backup.damaged.keeping", damaged.keep);
    await turnBackupOn(credentials, damaged.marks);
    return true;
  }

  async function settle(credentials: Credentials, fetched: Fetched): Promise<boolean> {
    const { found } = fetched;
    const local = await read(countLedger);
    const choice = await new Promise<Decision>((answer) => setOffer({ ...fetched, local, answer }));
    setOffer(undefined);
    if (choice === "keepBoth") return join(credentials, found);
    if (choice === "restore") await restoreFrom(credentials, fetched);
    if (choice !== "replace") return false;

    const facts = {
      when: dayAndTime(found.exportedAt),
      remote: countsInWords(t, found.counts),
      local: countsInWords(t, local),
    };
    if (!(await askToReplace(t("backup.replace.title"), t("backup.replace.message", facts)))) return false;
    // The backup is about to be overwritten, and may be the only place that holds some entries.
    await found.keepAs("replacedBackup");
    await turnBackupOn(credentials, found.marks);
    return true;
  }

  return {
    offer,
    async restore(credentials) {
      const fetched = await download(credentials);
      if (fetched === null) throw new Refusal("backup.problem.notFound");
      if (fetched) await restoreFrom(credentials, fetched);
    },
    async claim(credentials) {
      const fetched = await download(credentials).catch(orDamaged);
      if (fetched instanceof DamagedBackup) return replaceDamaged(credentials, fetched);
      if (fetched) return settle(credentials, fetched).finally(fetched.found.discard);
      if (fetched === null) await turnBackupOn(credentials, null);
      return fetched === null;
    },
  };
}
