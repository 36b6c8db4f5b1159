import { usePages, type PagedAnswer, type PagedReading } from "@/hooks/query/usePages";
import { useLocale } from "@/hooks/shell/useLocale";
import { applyUndoable } from "@/lib/db/changes";
import { duplicatesPage, mergeParties, type DuplicatePair, type PartyAccount } from "@/lib/db/parties";
import { announceFailure, askWhich, type Reply } from "@/store/feedback";
import { mergedInWords, reworkParties } from "./merging";

export interface Duplicates extends PagedAnswer<null, DuplicatePair> {
  offerToMerge(pair: DuplicatePair): void;
}

const DUPLICATES: PagedReading<null, DuplicatePair> = {
  key: ["duplicates"],
  tables: ["parties"],
  load: async (page, signal) => ({ head: null, rows: await duplicatesPage(page, signal) }),
};

export function useDuplicates(): Duplicates {
  const locale = useLocale();
  const { t } = locale;

  async function offerToMerge([one, other]: PartyAccount[]): Promise<void> {
    if (!one || !other) return;
    const keeping = (
      into: PartyAccount,
      from: PartyAccount,
    ): Omit<Reply<Record<"into" | "from", PartyAccount>>, "testID"> => ({
      value: { into, from },
      label: t("tidy.merge.keep", { name: into.name }),
    });
    const way = await askWhich({ title: t("tidy.merge.which"), message: mergedInWords(locale, other, one) }, [
      { ...keeping(one, other), testID: "confirm" },
      ...(one.name === other.name
        ? []
        : [{ ...keeping(other, one), variant: "tinted" as const, testID: "keep-other" }]),
    ]);
    if (!way) return;
    const tell = await reworkParties(applyUndoable((batch) => mergeParties(batch, way.from.id, way.into.id)));
    tell(t("tidy.merge.done", { from: way.from.name, into: way.into.name }));
  }

  return {
    ...usePages(DUPLICATES),
    offerToMerge: ({ parties }) => void offerToMerge(parties).catch(announceFailure),
  };
}
