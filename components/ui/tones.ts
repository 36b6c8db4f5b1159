import type { Outlook } from "@/lib/ledger/balance";
import type { Direction } from "@/lib/ledger/types";
import type { Glyph } from "./icon";

export const INKS = {
  ink: "text-ink",
  muted: "text-muted",
  brand: "text-brand",
  gain: "text-gain",
  loss: "text-loss",
  warn: "text-warn",
  "on-fill": "text-on-fill",
  "toast-action": "text-toast-action",
};

/** A colour that text or an icon can take. */
export type Ink = keyof typeof INKS;

export const TINTS = {
  brand: "bg-brand-tint",
  gain: "bg-gain-tint",
  loss: "bg-loss-tint",
  warn: "bg-warn-tint",
  muted: "bg-well",
} as const;

/** A colour that has a tint to stand on. */
export type Tone = keyof typeof TINTS;

// Colour never stands alone: an arrow and a word go with it.
export const DIRECTION_LOOKS = {
  in: { tone: "gain", icon: "south-west" },
  out: { tone: "loss", icon: "north-east" },
} as const satisfies Record<Direction, { tone: Tone; icon: Glyph }>;

export const OUTLOOK_LOOKS = {
  get: DIRECTION_LOOKS.in,
  pay: DIRECTION_LOOKS.out,
  settled: { tone: "muted", icon: "check" },
} as const satisfies Record<Outlook, { tone: Tone; icon: Glyph }>;
