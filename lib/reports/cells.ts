import { namesakePhones } from "@/lib/db/parties";
import type { Locale } from "@/lib/i18n/locale";
import { figuresOf, netOf } from "@/lib/ledger/flow";
import { modesUsed, type ModeFlows } from "@/lib/ledger/modes";
import { DIRECTIONS, type Flow, type Minor } from "@/lib/ledger/types";
import type { Cell, Fact, Report, Source } from "./report";

export function balanceCell({ t, money }: Locale, balance: Minor): Cell {
  return balance < 0 ? { text: money(-balance), aside: t("parties.standing.advance") } : money(balance);
}

export function netFact({ t, money }: Locale, flow: Flow): Fact {
  return { label: t("cash.net"), value: money(netOf(flow)) };
}

/** Gives a party's cell: its name, and its phone if another party has that name. */
export async function partyNamer({
  sql,
  locale,
}: Source): Promise<(id: string | null, name: string) => Cell> {
  const phones = await namesakePhones(sql);
  return (id, text) => {
    const phone = phones.get(id ?? "");
    return phone ? { text, aside: locale.digits(phone) } : text;
  };
}

/** In, Out and Net cover every mode, so each mode's own share follows them. */
export function modeFacts({ t, money }: Locale, modes: ModeFlows): Fact[] {
  return modesUsed(modes).map((mode) => ({
    label: t(`entries.mode.${mode}`),
    value: DIRECTIONS.map((way) => `${t(`cash.${way}`)} ${money(figuresOf(modes[mode])[way])}`).join(" · "),
    quiet: true,
  }));
}

export function entryCounts({ t }: Locale, count: number): Pick<Report, "counted" | "empty"> {
  return { counted: t("common.entryCount", { count }), empty: count === 0 ? t("reports.empty") : undefined };
}
