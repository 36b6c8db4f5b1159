import type { ReactElement } from "react";
import { Platform } from "react-native";
import { LARGEST_MONEY_SCALE, Text, type TextProps } from "@/components/ui";

/** Of a bold digit at the cells' size. */
const CHARACTER_WIDTH = 8;
export const NARROWEST_COLUMN = 56;

/** In a browser the word is a block of its own, so that the cell copies as one line. */
const BREAK = Platform.OS === "web" ? " " : "\n";

/** One width for every cell, so that the columns line up. */
export function columnWidthFor(figures: string[], fontScale: number): number {
  const longest = figures.reduce((most, { length }) => Math.max(most, length), 0);
  return (
    Math.max(NARROWEST_COLUMN, (longest + 1) * CHARACTER_WIDTH) * Math.min(fontScale, LARGEST_MONEY_SCALE)
  );
}

export function LedgerCell({
  figure,
  word,
  ...props
}: { figure: string; word: string } & TextProps): ReactElement {
  return (
    <Text
      size="small"
      weight="bold"
      className="pl-1 text-right"
      maxFontSizeMultiplier={LARGEST_MONEY_SCALE}
      {...props}
    >
      {figure}
      <Text size="caption" tone="muted" className="web:block" maxFontSizeMultiplier={LARGEST_MONEY_SCALE}>
        {figure ? BREAK + word : word}
      </Text>
    </Text>
  );
}
