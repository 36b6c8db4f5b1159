import { useState } from "react";
import type { PageRequest } from "@/lib/db/core";
import type { Reading } from "./client";
import { useReading, type Answer, type ReadingOptions } from "./useReading";

const FIRST_PAGE = 20;
const PAGE = 40;
/** Several screens' worth. Rows further up are let go, so a commit costs the same however far a list is scrolled. */
const MOST_ROWS = FIRST_PAGE + 3 * PAGE;

export interface PagedReading<Head, Row> extends Omit<Reading<unknown>, "load"> {
  /** `head` is what stands above the list. */
  load(page: PageRequest<Row>, signal: AbortSignal): Promise<{ head: Head; rows: Row[] }>;
}

export interface Pages<Head, Row> {
  /** The list that these rows belong to, as JSON. */
  key: string;
  head: Head;
  rows: Row[];
  /** How many rows come before these. */
  skipped: number;
  ended: boolean;
}

/** What a list needs to ask for other rows. */
export interface Paging {
  skipped: number;
  onEndReached(): void;
  /** The skipped row at this index is coming into view. */
  onGapReached(index: number): void;
}

export interface PagedAnswer<Head, Row> extends Answer<Pages<Head, Row>> {
  isBehind: boolean;
  paging: Paging;
}

/** The part of a list that is held. */
interface Reach<Row> {
  /** The last row of each page that was let go. */
  marks: Row[];
  limit: number;
}

const TOP: Reach<never> = { marks: [], limit: FIRST_PAGE };

export function pagesOf<Head, Row>(
  { key, tables, load }: PagedReading<Head, Row>,
  { marks, limit }: Reach<Row> = TOP,
): Reading<Pages<Head, Row>> {
  const page = { after: marks.at(-1), limit };
  const skipped = marks.length * PAGE;
  return {
    key: [...key, page, skipped],
    tables,
    async load(signal) {
      const { head, rows } = await load(page, signal);
      return { key: JSON.stringify(key), head, rows, skipped, ended: rows.length < limit };
    },
  };
}

/** A list of any length, of which only the rows around the owner's place are read. */
export function usePages<Head, Row>(
  reading: PagedReading<Head, Row>,
  options?: ReadingOptions,
): PagedAnswer<Head, Row> {
  const key = JSON.stringify(reading.key);
  const [held, setHeld] = useState<Reach<Row> & { key: string }>();
  if (held && held.key !== key) setHeld(undefined);
  const reach = held?.key === key ? held : TOP;
  const answer = useReading(pagesOf(reading, reach), options);
  const { data, isBehind } = answer;

  function onEndReached(): void {
    if (!data || data.ended || isBehind) return;
    const { marks, limit } = reach;
    if (limit < MOST_ROWS) setHeld({ key, marks, limit: limit + PAGE });
    else setHeld({ key, marks: [...marks, ...data.rows.slice(PAGE - 1, PAGE)], limit });
  }

  function onGapReached(index: number): void {
    setHeld((now) => now && { ...now, marks: now.marks.slice(0, Math.floor(index / PAGE)) });
  }

  return { ...answer, paging: { skipped: data?.skipped ?? 0, onEndReached, onGapReached } };
}
