import { useState, type ReactElement } from "react";
import { useLiveQuery } from "@/hooks/query/useLiveQuery";
import type { Sql } from "@/lib/db/core";
import { Refusal } from "@/lib/ledger/refusal";
import { Page } from "./page";
import { Awaiting } from "./states";

interface EditingProps<Stored> {
  /** Absent for a new record, whose form opens at once. */
  id: string | undefined;
  find(sql: Sql, id: string): Promise<Stored | undefined>;
  title: string;
  children(stored: Stored | undefined): ReactElement;
}

/** Reads a record, then shows its form. The record is read once, so nothing can later take the form away. */
export function Editing<Stored>({ id, find, title, children }: EditingProps<Stored>): ReactElement {
  const [stored, setStored] = useState<Stored>();
  const query = useLiveQuery(
    id,
    async (sql) => {
      if (id === undefined || stored) return;
      const found = await find(sql, id);
      if (!found) throw new Refusal("rules.purged");
      setStored(found);
    },
    { unhurried: true },
  );
  if (id === undefined || stored) return children(stored);
  return (
    <Page kind="sheet" title={title}>
      <Awaiting query={query} />
    </Page>
  );
}
