import type { Mode } from "@/lib/ledger/modes";
import type { Refusal } from "@/lib/ledger/refusal";
import type { Direction, Instant, Minor, PartyType } from "@/lib/ledger/types";
import type { DateOrder } from "../cells/dates";
import { readFigureCell, type FigureReading } from "../cells/figures";
import type { Side } from "../cells/sides";
import { partyTypeIn, wordingOf } from "../cells/words";
import { remembered } from "../collections";
import { textOf, type Cell, type Row } from "../files/table";
import type { Layout, Setting } from "../layout/layout";
import { Roster, type FileParty, type Place } from "./roster";

/** An entry as the file has it. Its direction waits for its party's type. */
export interface FileEntry extends Place {
  party: FileParty | undefined;
  side: Side;
  direction: Direction | undefined;
  /** Below zero, it goes the other way. */
  amount: Minor;
  mode: Mode | undefined;
  occurredAt: Instant;
  /** The file gave a time of day. */
  timed: boolean;
  note: string;
}

/** Rows that hold nothing to import. */
const HARMLESS = ["heading", "total", "carried", "cashOpening", "repeated", "known"] as const;
export type Why =
  | (typeof HARMLESS)[number]
  | "noAmount"
  | "noName"
  | "noDate"
  | "badDate"
  | "noSide"
  | "needsParty"
  | "strayComma"
  | "balanceKept";

export interface LeftOut extends Place {
  text: string;
  why: Why | Refusal;
}

export const isHarmless = ({ why }: LeftOut): boolean => HARMLESS.some((harmless) => harmless === why);

/** One of the file's own figures, held against ours. */
export interface Check extends Place {
  kind: "total" | "closing" | "running";
  stated: Minor;
  ours: Minor;
}

const LONGEST_SHOWN = 160;

/** What has been read of a file so far. */
export class Reading {
  readonly roster = new Roster();
  readonly entries: FileEntry[] = [];
  readonly leftOut: LeftOut[] = [];
  readonly checks: Check[] = [];
  /** How many amounts had parts of a hundredth. */
  rounded = 0;
  /** How many names, phones and notes were too long. */
  shortened = 0;
  readonly figureOf: (cell: Cell | undefined) => FigureReading;
  /** Stands in for a party's type until that is settled. */
  readonly likelyType: PartyType;

  constructor(
    readonly setting: Setting,
    readonly dateOrder: DateOrder,
  ) {
    const { guesses, source, currencySymbol } = setting;
    this.figureOf = remembered((cell) => readFigureCell(cell, currencySymbol));
    this.likelyType = partyTypeIn(wordingOf(guesses.choices.type ?? source.name)) ?? "customer";
  }

  leave({ part }: Layout, { number, cells }: Row, why: LeftOut["why"]): void {
    this.leftOut.push({ sheet: part.sheet, row: number, text: textOf(cells).slice(0, LONGEST_SHOWN), why });
  }
}
