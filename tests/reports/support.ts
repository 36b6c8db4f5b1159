import { randomUUID } from "node:crypto";
import { read } from "@/lib/db/core";
import { insertRows } from "@/lib/db/core/sql";
import { ENTRY } from "@/lib/db/entries/fields";
import { rebuildFigures } from "@/lib/db/figures";
import { localeFor } from "@/lib/i18n/locale";
import { ALL_TIME } from "@/lib/ledger/periods";
import { composeReport } from "@/lib/reports/build";
import { tamper } from "../support/ledger";

export const english = localeFor({ language: "en", currencySymbol: "₹" });

/** Noon of a local day in 2026. */
export const noon = (month, day) => new Date(2026, month - 1, day, 12).getTime();

export const reportOf = (job, source = {}) =>
  read((sql) => composeReport({ sql, span: ALL_TIME, locale: english, ...source }, job));

export function addEntries(entries) {
  const usual = {
    partyId: null,
    direction: "out",
    amount: 100,
    mode: "cash",
    occurredAt: noon(1, 6),
    note: "",
  };
  const stamps = { updatedAt: 0, deletedAt: null };
  const rows = entries.map((fields, createdAt) =>
    ENTRY.row({ id: randomUUID(), createdAt, ...stamps, ...usual, ...fields }),
  );
  return tamper(async (sql, batch) => {
    await insertRows(sql, "entries", rows);
    await rebuildFigures(batch);
  });
}
