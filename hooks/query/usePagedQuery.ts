import { useRef, useState } from "react";
import { onCommit, read, type Sql } from "@/lib/db/core";
import type { PageRequest } from "@/lib/db/entries";
import { announceFailure } from "@/store/feedback";
import { readAhead } from "./read-ahead";
import { useLiveQuery, type LiveQuery } from "./useLiveQuery";

const FIRST_PAGE = 20;
const NEXT_PAGE = 60;

let commits = 0;
onCommit(() => (commits += 1));

export interface PagedSource<Head, Row> {
  /** Names the list, and holds whatever it depends on. */
  key: unknown;
  /** What stands above the list, read in the same turn of the queue as its rows. */
  head(sql: Sql): Promise<Head>;
  rows(sql: Sql, page: PageRequest<Row>, head: Head): Promise<Row[]>;
}

export interface Pages<Head, Row> {
  /** The key that these rows answer, as JSON. */
  key: string;
  head: Head;
  rows: Row[];
  ended: boolean;
}

export interface PagedQuery<Head, Row> extends LiveQuery<Pages<Head, Row>> {
  loadMore(): void;
}

async function firstRows<Head, Row>(
  sql: Sql,
  source: PagedSource<Head, Row>,
  limit: number,
): Promise<Pages<Head, Row> & { commits: number }> {
  const head = await source.head(sql);
  const rows = await source.rows(sql, { limit }, head);
  return {
    key: JSON.stringify(source.key),
    head,
    rows,
    ended: rows.length < limit,
    commits,
  };
}

export function readPagesAhead<Head, Row>(source: PagedSource<Head, Row>): void {
  readAhead(source.key, (sql) => firstRows(sql, source, FIRST_PAGE));
}

/** A live list read a page at a time. After a write it reads again as far as it had been scrolled. */
export function usePagedQuery<Head, Row>(source: PagedSource<Head, Row>): PagedQuery<Head, Row> {
  const keyText = JSON.stringify(source.key);
  const reach = useRef({ key: keyText, rows: FIRST_PAGE });
  const extending = useRef<unknown>(null);

  const { data: first, ...state } = useLiveQuery(source.key, (sql) =>
    firstRows(sql, source, reach.current.key === keyText ? reach.current.rows : FIRST_PAGE),
  );
  const [extended, setExtended] = useState<{ of: unknown; pages: Pages<Head, Row> }>();
  const data = extended && extended.of === first ? extended.pages : first;

  function loadMore(): void {
    if (!first || !data || data.ended || data.key !== keyText || extending.current === data) return;
    extending.current = data;
    read(async (sql) => {
      const next = await source.rows(sql, { after: data.rows.at(-1), limit: NEXT_PAGE }, data.head);
      // A page from after a write would not fit the rows from before it, which are about to be read again.
      if (commits !== first.commits) return;
      const rows = [...data.rows, ...next];
      reach.current = { key: keyText, rows: data.rows.length + NEXT_PAGE };
      setExtended({ of: first, pages: { ...data, rows, ended: next.length < NEXT_PAGE } });
    }).catch((failure: unknown) => {
      extending.current = null;
      announceFailure(failure);
    });
  }

  return { ...state, data, loadMore };
}
