import { useId, type ReactElement } from "react";
import { useReading } from "@/hooks/query/useReading";
import { read, type Sql } from "@/lib/db/core";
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

/** Reads a record, then shows its form. Each form reads it once, so nothing can later take the form away. */
export function Editing<Stored>({ id, find, title, children }: EditingProps<Stored>): ReactElement {
  async function load(): Promise<Stored> {
    const found = await read((sql) => find(sql, id ?? ""));
    if (!found) throw new Refusal("rules.purged");
    return found;
  }
  const stored = useReading({ key: ["form", useId(), id], tables: [], load }, { enabled: id !== undefined });
  if (id === undefined || stored.data) return children(stored.data);
  return (
    <Page kind="sheet" title={title}>
      <Awaiting query={stored} />
    </Page>
  );
}
