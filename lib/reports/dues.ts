import { readDues } from "@/lib/db/parties";
import { AGES, daysOld, totalsByAge } from "@/lib/ledger/dues";
import { dayOf } from "@/lib/ledger/periods";
import type { PartyType } from "@/lib/ledger/types";
import { partyNamer } from "./cells";
import { inWindow, type Report, type Source } from "./report";

/** What is due today, by age, in the order of Collect. */
export async function duesByAge(source: Source, type: PartyType): Promise<Report> {
  const { t, money, day } = source.locale;
  const now = Date.now();
  const dues = await readDues(source.sql, type, dayOf(now));
  const named = await partyNamer(source);
  const totals = totalsByAge(dues);
  const total = money(dues.reduce((sum, { balance }) => sum + balance, 0));
  return {
    title: t(`reports.title.dues.${type}`),
    counted: t(`dashboard.across.${type}`, { count: dues.length }),
    empty: dues.length === 0 ? t(`collect.empty.${type}`) : undefined,
    columns: [
      { heading: t(`parties.type.${type}`), holds: "text" },
      { heading: t("collect.oldest"), holds: "word" },
      ...AGES.map((age) => ({ heading: t(`collect.age.${age}`), holds: "figure" as const })),
      { heading: t("reports.totalDue"), holds: "figure" },
    ],
    rowCount: dues.length,
    rows: inWindow(source, dues).map(({ id, name, dueSince, ages, balance }) => [
      named(id, name),
      { text: t("collect.days", { count: daysOld(dueSince, now) }), aside: day(dueSince) },
      ...AGES.map((age) => (ages[age] ? money(ages[age]) : "")),
      money(balance),
    ]),
    totals: [...AGES.map((age) => money(totals[age])), total],
    closing: [{ label: t(type === "customer" ? "dashboard.willGet" : "reports.totalDue"), value: total }],
  };
}
