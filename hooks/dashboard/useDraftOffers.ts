import type { Draft } from "@/hooks/forms/drafts";
import { useReading } from "@/hooks/query/useReading";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { apply } from "@/lib/db/changes";
import { read, type Sql } from "@/lib/db/core";
import { dropDraft, keepDraft, readDrafts } from "@/lib/db/drafts";
import { findParty } from "@/lib/db/parties";
import { movementInWords } from "@/lib/i18n/history-words";
import type { Locale } from "@/lib/i18n/locale";
import { readAmount } from "@/lib/ledger/amount";
import { Refusal } from "@/lib/ledger/refusal";
import { announceFailure, offerUndo } from "@/store/feedback";
import { useAtCounter } from "@/store/lock";

export interface DraftOffer {
  id: string;
  title: string;
  /** Enough of what was typed to know it by. */
  gist: string;
  resume(): void;
  discard(): void;
}

type Offered = Draft & { partyName?: string };

async function readOffered(sql: Sql): Promise<Offered[]> {
  const drafts = await readDrafts<Offered>(sql);
  for (const draft of drafts) {
    if (draft.form === "entry") draft.partyName = (await findParty(sql, draft.values.partyId ?? ""))?.name;
  }
  return drafts;
}

function gistOf(locale: Locale, { form, values, partyName }: Offered): (string | undefined)[] {
  if (form === "party") return [values.name, values.phone];
  if (form === "note") return [values.title, values.body, values.items[0]?.text];
  const amount = readAmount(values.amount, locale);
  const movement =
    form === "drawer" ? locale.t(`drawer.kind.${values.kind}`) : movementInWords(locale, values);
  return [
    `${movement} ${amount instanceof Refusal ? values.amount : locale.money(amount)}`,
    partyName,
    values.note,
  ];
}

/** What was left half typed when the app last ended. */
export function useDraftOffers(): DraftOffer[] {
  const locale = useLocale();
  const navigation = useStack();
  const atCounter = useAtCounter();
  const { data = [] } = useReading({ key: ["drafts"], tables: ["drafts"], load: () => read(readOffered) });

  function resume(draft: Draft): void {
    const id = draft.isEdit ? draft.id : undefined;
    if (draft.form === "entry") navigation.navigate("EntryForm", { entryId: id, draft });
    else if (draft.form === "party") navigation.navigate("PartyForm", { partyId: id, draft });
    else if (draft.form === "drawer") navigation.navigate("DrawerForm", { recordId: id, draft });
    else navigation.navigate("NoteEditor", { noteId: id, draft });
  }

  async function discard(draft: Draft): Promise<void> {
    await apply((batch) => dropDraft(batch, draft.id));
    offerUndo(locale.t("common.draft.discarded"), () => apply((batch) => keepDraft(batch, draft)));
  }

  return data
    .filter((draft) => draft.atCounter || !atCounter)
    .map((draft) => ({
      id: draft.id,
      title: locale.t(`common.draft.${draft.form}`),
      gist: gistOf(locale, draft).filter(Boolean).join(" · "),
      resume: () => resume(draft),
      discard: () => void discard(draft).catch(announceFailure),
    }));
}
