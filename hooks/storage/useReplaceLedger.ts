import { refreshAllScreens } from "@/hooks/query/client";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { read } from "@/lib/db/core";
import { countLedger, type Alongside } from "@/lib/db/files";
import { countsInWords } from "@/lib/i18n/counts-words";
import type { TextKey } from "@/lib/i18n/resources";
import type { StagedLedger } from "@/lib/snapshot/stage";
import { revealParty } from "@/store/dashboard";
import { announce, ask } from "@/store/feedback";
import { currentLocale, loadSettings, useSettings } from "@/store/settings";
import { waitFor } from "@/store/task";

/** Runs a replacement behind a dialog, and ends on the Dashboard. */
export function useSwitchLedger(): (replace: () => Promise<void>, done?: TextKey) => Promise<void> {
  const navigation = useStack();
  return async (replace, done = "storage.open.done") => {
    const { started } = useSettings.getState();
    await waitFor("storage.open.replacing", () => replace().then(loadSettings).then(refreshAllScreens));
    // An old search or filter would hide the new ledger.
    revealParty("customer");
    // From first run, the Dashboard comes by itself.
    if (started) navigation.popTo("Tabs", { screen: "Dashboard" });
    // The ledger brings its own language.
    announce({ message: currentLocale().t(done) });
  };
}

interface Replacement {
  alongside?: Alongside;
  /** Paragraphs that end the question. */
  remarks?: (string | false)[];
  done?: TextKey;
}

/** Shows a staged ledger's counts beside the present one's, and replaces it on a yes. */
export function useReplaceLedger(): (staged: StagedLedger, how?: Replacement) => Promise<boolean> {
  const { t, dayAndTime } = useLocale();
  const switchLedger = useSwitchLedger();

  async function askAndReplace(
    staged: StagedLedger,
    { alongside, remarks = [], done }: Replacement,
  ): Promise<boolean> {
    const present = await read(countLedger);
    const replacesSomething = Object.values(present).some((count) => count > 0);
    const lines = [
      staged.altered && t("storage.open.altered.explain"),
      t("storage.open.holds", {
        when: dayAndTime(staged.exportedAt),
        counts: countsInWords(t, staged.counts),
      }),
      replacesSomething && t("storage.open.replaces", { counts: countsInWords(t, present) }),
      ...remarks,
    ];
    const kind = staged.altered ? "altered" : replacesSomething ? "other" : "first";
    const confirmed = await ask({
      title: t(`storage.open.${kind}.ask`),
      message: lines.filter(Boolean).join("\n\n"),
      confirmLabel: t(`storage.open.${kind}.confirm`),
      destructive: kind !== "first",
    });
    if (confirmed) await switchLedger(() => staged.replace(alongside), done);
    return confirmed;
  }

  return (staged, how = {}) => askAndReplace(staged, how).finally(staged.discard);
}
