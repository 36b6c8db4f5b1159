import type { BookParty } from "@/lib/db/imports";
import type { Instant } from "@/lib/ledger/types";

/** What the owner has answered or changed, by the key of a guess, a sheet, a column or a party. */
export type Choices = Readonly<Record<string, string>>;

/** In the order of asking: an earlier answer may settle a later question. */
const TOPICS = [
  "again",
  "amount",
  "owner",
  "dateOrder",
  "year",
  "undated",
  "blankDates",
  "type",
  "side",
  "word",
  "repeats",
  "listed",
  "earlier",
  "which",
  "clash",
] as const;
export type Topic = (typeof TOPICS)[number];

/** An answer that the language files word. */
export type StockAnswer =
  | "out"
  | "in"
  | "charge"
  | "settled"
  | "skip"
  | "customer"
  | "supplier"
  | "bySide"
  | "asInBook"
  | "none"
  | "bySheet"
  | "today"
  | "above"
  | "apart"
  | "together"
  | "after"
  | "before"
  | "opening"
  | "keep"
  | "add"
  | "missing"
  | "new";

export type Option =
  | { value: StockAnswer }
  | { value: string; text: string }
  | { value: string; column: string }
  | { value: string; party: BookParty }
  | { value: string; day: Instant };

export interface Guess {
  topic: Topic;
  key: string;
  /** The cell, word or column that it is about. */
  about: string;
  /** The likeliest is first. */
  options: Option[];
  chosen: string;
  /** The file cannot settle it and the owner has not. Nothing is imported while one is open. */
  open: boolean;
}

interface Doubt extends Pick<Guess, "topic" | "options"> {
  /** Tells it from others of its topic. */
  of?: string;
  about?: string;
  sure?: boolean;
}

export const stock = (...values: StockAnswer[]): Option[] => values.map((value) => ({ value }));

/** Every guess of one reading passes through here, so that each can be shown and changed. */
export class Guesses {
  private readonly made = new Map<string, Guess>();

  constructor(readonly choices: Choices) {}

  /** The owner's answer, or else the likeliest. */
  settle({ topic, of, about = "", options, sure = false }: Doubt): string {
    const key = of === undefined ? topic : `${topic}:${of}`;
    const told = this.choices[key];
    const chosen = told ?? options[0]?.value ?? "";
    const guess = this.made.get(key) ?? {
      topic,
      key,
      about,
      options,
      chosen,
      open: !sure && told === undefined,
    };
    this.made.set(key, guess);
    return guess.chosen;
  }

  list(): Guess[] {
    return TOPICS.flatMap((topic) => [...this.made.values()].filter((guess) => guess.topic === topic));
  }
}
