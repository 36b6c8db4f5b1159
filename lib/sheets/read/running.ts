import type { Minor } from "@/lib/ledger/types";
import { bestOf, grouped } from "../collections";
import { stock } from "../guesses";
import type { Reading } from "./reading";
import type { FileParty } from "./roster";

/** A row that was taken, as the running balance sees it. */
export interface Step {
  row: number;
  party: FileParty | undefined;
  /** What it adds to what the owner will get. */
  moved: Minor;
  balance: Minor | undefined;
}

interface Miss {
  row: number;
  stated: Minor;
  ours: Minor;
}

/** A way in which a book may keep its balance column. */
interface Habit {
  /** The balance is of the row alone, of its party, or of the whole book. */
  scope: "row" | "party" | "book";
  newestFirst: boolean;
  sign: number;
}

interface Walk {
  hits: number;
  misses: Miss[];
  /** Chains whose first balance holds more than their first row. */
  starts: (Miss & { party: FileParty | undefined; opening: Minor; isBorneOut: boolean })[];
}

const HABITS = (["row", "party", "book"] as const).flatMap((scope) =>
  [false, true].flatMap((newestFirst) => [1, -1].map((sign): Habit => ({ scope, newestFirst, sign }))),
);
const STEPS_JUDGED = 500;

function walk(
  steps: Step[],
  { scope, newestFirst, sign }: Habit,
  openingOf: (party: FileParty | undefined) => Minor,
): Walk {
  const result: Walk = { hits: 0, misses: [], starts: [] };
  const chains = grouped(steps, (step) =>
    scope === "row" ? step : scope === "party" ? step.party : undefined,
  );
  for (const chain of chains.values()) {
    const party = scope === "party" ? chain[0]?.party : undefined;
    let ours = scope === "row" ? 0 : sign * openingOf(party);
    let isFirst = scope !== "row";
    for (const { row, moved, balance } of newestFirst ? chain.reverse() : chain) {
      ours += sign * moved;
      if (balance === undefined) continue;
      // Some books write an advance with no minus.
      if (balance === ours || (!isFirst && ours < 0 && balance === -ours)) result.hits += 1;
      else {
        const miss = { row, stated: balance, ours };
        if (isFirst)
          result.starts.push({
            ...miss,
            party,
            opening: sign * (balance - ours),
            isBorneOut: chain.length > 1,
          });
        else result.misses.push(miss);
        ours = balance;
      }
      isFirst = false;
    }
  }
  return result;
}

/** Holds a column of balances against the rows, in whichever way of keeping one fits it best. */
export function checkRunning(
  steps: Step[],
  sheet: number,
  reading: Reading,
  openingOf: (party: FileParty | undefined) => Minor,
): void {
  const last = steps.findLast(({ balance }) => balance !== undefined);
  const habit = bestOf(HABITS, (one) => walk(steps.slice(0, STEPS_JUDGED), one, openingOf).hits);
  if (last?.balance === undefined || !habit) return;
  const { misses, starts } = walk(steps, habit, openingOf);
  const isSound = misses.length === 0;
  for (const { party, opening, isBorneOut, ...miss } of starts) {
    // Cash that was there before the first row is no entry.
    if (!party) continue;
    const mayOpen = isSound && isBorneOut && !party.opening && !party.listed;
    const isFirstPart = party.sheet === sheet;
    if (!isFirstPart && !party.opening) continue;
    if (
      mayOpen &&
      reading.setting.guesses.settle({
        topic: "earlier",
        about: party.name,
        options: stock("opening", "skip"),
      }) === "opening"
    )
      party.opening = { get: opening, due: 0 };
    else misses.push(miss);
  }
  const first = bestOf(misses, ({ row }) => -row) ?? {
    row: last.row,
    stated: last.balance,
    ours: last.balance,
  };
  const sign = first.stated < 0 ? -1 : 1;
  reading.checks.push({
    kind: "running",
    sheet,
    row: first.row,
    stated: sign * first.stated,
    ours: sign * first.ours,
  });
}
