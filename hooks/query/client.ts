import { notifyManager, QueryClient, type FetchQueryOptions, type Query } from "@tanstack/react-query";
import { commits, doubts, TABLES, type Table } from "@/lib/db/core";

/** Something that a screen reads from the database. */
export interface Reading<Data> {
  /** Names it, and holds whatever it depends on. */
  key: unknown[];
  /** A commit that touches one of these has it read again. */
  tables: readonly Table[];
  /** It may give null, but not undefined. */
  load(signal: AbortSignal): Promise<Data>;
}

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { tables: readonly Table[]; isUrgent?(): boolean };
  }
}

/** What is out of sight waits this long after a commit, so that it never holds up the screen in view. */
const UNHURRIED_MS = 300;

// The database is on the phone, so no network is awaited, a failure is final, and only a commit outdates an answer.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 30_000 } },
});
// By default an answer would wait for a timer, and reach its screen after the form had closed.
notifyManager.setScheduler(queueMicrotask);

export function optionsOf<Data>(
  { key, tables, load }: Reading<Data>,
  isUrgent?: () => boolean,
): FetchQueryOptions<Data> {
  return { queryKey: key, queryFn: ({ signal }) => load(signal), meta: { tables, isUrgent } };
}

/** For a finger that has landed on a control: its screen can then open whole. A failure is left for that screen to tell. */
export function prefetch<Data>(reading: Reading<Data>): void {
  void queryClient.prefetchQuery(optionsOf(reading));
}

/** The answer that a screen already has, or else a new one. */
export function answerTo<Data>(reading: Reading<Data>): Promise<Data> {
  return queryClient.fetchQuery(optionsOf(reading));
}

const outdated = new Set<Query>();
let unhurried: ReturnType<typeof setTimeout> | undefined;
let underway: Promise<unknown> = Promise.resolve();

function refresh(wanted: (query: Query) => boolean): Promise<unknown> {
  // An old balance must never be the first thing that a screen shows.
  queryClient.removeQueries({ predicate: (query) => query.observers.length === 0 && outdated.delete(query) });
  const due = new Set([...outdated].filter((query) => wanted(query) && outdated.delete(query)));
  if (due.size === 0) return underway;
  const filters = { predicate: (query: Query) => due.has(query) };
  const refreshed = queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  return (underway = underway.then(() => refreshed));
}

/** Resolves once the screen in view, and the one behind it, have read every commit so far. */
export function refreshNearScreens(): Promise<unknown> {
  return refresh(({ observers }) => observers.some(({ options }) => options.meta?.isUrgent?.()));
}

export function refreshAllScreens(): Promise<unknown> {
  clearTimeout(unhurried);
  unhurried = undefined;
  return refresh(() => true);
}

function outdate(tables: readonly Table[]): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (query.meta?.tables.some((table) => tables.includes(table))) outdated.add(query);
  }
  void refreshNearScreens();
  if (outdated.size > 0) unhurried ??= setTimeout(refreshAllScreens, UNHURRIED_MS);
}

commits.listen(outdate);
doubts.listen(() => outdate(TABLES));
