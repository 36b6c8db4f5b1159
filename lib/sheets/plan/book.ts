import type { EntryFields } from "@/lib/db/entries";
import type { BookParty } from "@/lib/db/imports";
import type { Span } from "@/lib/ledger/periods";
import type { Table } from "../files/table";

/** What planning needs to know of the ledger. It is handed in, so that planning touches no database. */
export interface Book {
  currencySymbol: string;
  parties: BookParty[];
  /** Whether a record that came from these very cells is still in the ledger. */
  holds(table: Table): Promise<boolean>;
  /** Its entries in a span, some at a time. */
  eachEntry(span: Span, visit: (entries: EntryFields[]) => Promise<void>): Promise<void>;
}

export function emptyBook(currencySymbol: string): Book {
  return { currencySymbol, parties: [], holds: async () => false, eachEntry: async () => undefined };
}
