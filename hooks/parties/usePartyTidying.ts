import type { DraftKeeper } from "@/hooks/forms/useDraft";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { markRecords, putRecords, type Change } from "@/lib/db/changes";
import { read } from "@/lib/db/core";
import { liveParty, mergeParties, PARTY_KEEPER, type PartyAccount } from "@/lib/db/parties";
import { balanceInWords } from "@/lib/i18n/balance-words";
import { Refusal } from "@/lib/ledger/refusal";
import { revealParty } from "@/store/dashboard";
import { ask, askWhich } from "@/store/feedback";
import { mergedInWords, reworkParties } from "./merging";

/** What a stored party's form can do beside saving. Each ends away from the form. */
export interface PartyTidying {
  remove(): Promise<void>;
  setArchived(archived: boolean): Promise<void>;
  mergeInto(partyId: string): Promise<void>;
}

export function usePartyTidying(
  id: string,
  finish: DraftKeeper["finish"],
  leave: (exit?: () => void) => Promise<void>,
): PartyTidying {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useStack();
  const current = (partyId = id): Promise<PartyAccount> => read((sql) => liveParty(sql, partyId));

  async function rework(change: Change, message: string, exit = () => navigation.popToTop()): Promise<void> {
    const tell = await reworkParties(finish(change));
    await leave(exit);
    tell(message);
  }

  async function setArchived(archived: boolean): Promise<void> {
    const { name, balance } = await current();
    if (archived && balance !== 0) throw new Refusal("tidy.archive.unsettled");
    const change = { id, archivedAt: archived ? Date.now() : null };
    await rework(
      (batch) => putRecords(batch, PARTY_KEEPER, [change]),
      t(archived ? "tidy.archive.done" : "storage.deleted.partyBack", { name }),
    );
  }

  async function remove(): Promise<void> {
    const { name, balance, entryCount: count, archivedAt } = await current();
    const canArchive = balance === 0 && count > 0 && archivedAt === null;
    const message = [
      t("parties.remove.balance", { balance: balanceInWords(locale, balance) }),
      count === 0 ? t("parties.remove.noEntries") : t("parties.remove.message", { count }),
      canArchive && t("tidy.archive.instead"),
    ];
    const answer = await askWhich(
      { title: t("parties.remove.title", { name }), message: message.filter(Boolean).join(" ") },
      [
        ...(canArchive
          ? [{ value: "archive", label: t("tidy.archive.label"), testID: "archive-instead" }]
          : []),
        {
          value: "delete",
          label: t("common.delete"),
          variant: canArchive ? "danger" : "loss",
          testID: "confirm",
        },
      ],
    );
    if (answer === "archive") await setArchived(true);
    if (answer === "delete")
      await rework(
        (batch) => markRecords(batch, PARTY_KEEPER, "deleted", [id]),
        t("parties.remove.done", { name }),
      );
  }

  async function mergeInto(partyId: string): Promise<void> {
    if (partyId === id) throw new Refusal("tidy.merge.itself");
    const from = await current();
    const into = await current(partyId);
    const names = { from: from.name, into: into.name };
    const agreed = await ask({
      title: t("tidy.merge.ask", names),
      message: mergedInWords(locale, from, into),
      confirmLabel: t("tidy.merge.confirm"),
    });
    if (!agreed) return;
    await rework(
      (batch) => mergeParties(batch, id, partyId),
      t("tidy.merge.done", names),
      () => {
        revealParty(into.type, partyId);
        navigation.popTo("Tabs", { screen: "Dashboard" });
      },
    );
  }

  return { remove, setArchived, mergeInto };
}
