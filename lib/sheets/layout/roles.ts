// The screen imports this file, so it must import no spreadsheet code.

/** What a column can be read as. */
export const ROLES = [
  "ignore",
  "name",
  "date",
  "out",
  "in",
  "amount",
  "side",
  "balance",
  "opening",
  "receivable",
  "payable",
  "advance",
  "note",
  "phone",
  "type",
  "time",
  "mode",
  "charge",
  "payment",
  "paid",
  "sale",
  "purchase",
  "paidNow",
  "reference",
  "code",
  "limit",
  "since",
  "archived",
] as const;
export type Role = (typeof ROLES)[number];

/** Stands before a party's name in the answer to "Whose ledger is this?". */
export const NAMED = "name:";
/** In place of the id of a party in the book. */
export const NEW_PARTY = "new";
