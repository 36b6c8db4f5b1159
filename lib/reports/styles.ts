import { PALETTES } from "@/constants/colors";
import type { Language } from "@/constants/choices";
import { FONT_FAMILIES, PAPER } from "./paper";

// Paper is white in either theme.
const { card, well, line, outline, ink, muted, brand, gain, loss } = PALETTES.light;

/** Ends the page. A table shown while it is parsed is laid out again for each batch of rows. */
export const SHOW_TABLE = "table { display: table }";

/** All but ASCII letters and digits is escaped, so that no text can end the string or its style element. */
function cssString(text: string): string {
  return `"${text.replace(/[^a-zA-Z\d]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;
}

/** Heads each printed page after the first. It has the header's weight, since a margin loads no font itself. */
export function runningHead(subject: string, period: string): string {
  const look = `font: 600 8pt ${FONT_FAMILIES}; color: ${muted}`;
  return `
@page {
  @top-left { content: ${cssString(subject)}; ${look} }
  @top-right { content: ${cssString(period)}; ${look}; white-space: nowrap }
}
@page :first { @top-left { content: none } @top-right { content: none } }`;
}

export function reportStyles(language: Language): string {
  const digits = language === "bn" ? "bengali" : "decimal";
  return `
@page {
  size: A4; margin: ${PAPER.margin}pt;
  @bottom-right {
    content: counter(page, ${digits}) " / " counter(pages, ${digits});
    font: 8pt ${FONT_FAMILIES}; color: ${muted};
  }
}
html { font: 10pt/1.5 ${FONT_FAMILIES}; color: ${ink}; background: ${card}; -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact; print-color-adjust: exact }
body, h1, h2, p { margin: 0 }
h1, h2, b, th, tfoot { font-weight: 600 }
small { display: block; font-size: 0.85em; font-weight: 400; color: ${muted} }

header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: flex-end;
  padding-bottom: 0.8em; margin-bottom: 0.8em; border-bottom: 2px solid ${brand} }
header > div { flex: 1 1 16em; min-width: 0 }
header > p { text-align: right }
h1 { font-size: 1.7em; color: ${brand} }
h2 { font-size: 1.3em }
h2, p, .text { overflow-wrap: break-word }

table { display: none; width: 100%; border-collapse: collapse }
tr, footer { break-inside: avoid }
th, td { padding: 0.35em 0.6em; text-align: left; vertical-align: top; border-bottom: 1px solid ${line} }
thead th { background: ${well}; vertical-align: bottom; font-size: 0.9em }
tfoot { display: table-row-group; break-before: avoid }
tfoot th, tfoot td { border-top: 1px solid ${outline}; border-bottom: 0 }
.text { white-space: pre-line; min-width: 5em; max-width: 9em }
.date, .word { width: 1% }
.figure, .in, .out { width: 16%; text-align: right }
td.date, .word, td.figure, td.in, td.out { white-space: nowrap }
td.in { color: ${gain} }
td.out { color: ${loss} }

.gap { flex: 1; padding: 1em 0.6em; text-align: center; color: ${muted} }
.fact { display: flex; flex-wrap: wrap; justify-content: space-between; padding: 0.2em 0.6em }
.fact b { margin-left: auto; padding-left: 1em }
.quiet, .quiet b { font-size: 0.85rem; font-weight: 400; color: ${muted} }
#shop { margin-bottom: 0.6em; font-size: 1.15em }
#pay { display: flex; align-items: center; gap: 0.6em; margin-top: 0.6em; break-inside: avoid }
#pay svg { flex: none; width: 120px; height: 120px }
#pay p { min-width: 0 }
#opening { margin-bottom: 0.6em }
#empty { padding: 2em 0; text-align: center; color: ${muted} }
#closing { margin-top: 1em; padding: 0.6em 0.2em; border-radius: 0.6em; background: ${well}; font-size: 1.15em }
#verdict { padding: 0 0.6em }

@media screen {
  body { max-width: ${PAPER.width - 2 * PAPER.margin}pt; margin: auto; padding: 16px }
}
/* Five columns do not fit a phone, so the figures of a row take a line under its words. */
@media screen and (max-width: 680px) {
  html { font-size: 12px }
  body { padding: 12px }
  header > div { flex-basis: 100% }
  header > p { text-align: left }
  table { table-layout: fixed }
  thead, tbody, tfoot { display: block }
  thead { background: ${well} }
  tr { display: flex; flex-wrap: wrap; padding: 0.35em 0; border-bottom: 1px solid ${line} }
  tbody:has(.gap) tr { content-visibility: auto; contain-intrinsic-height: auto 3.5em }
  tr::after { content: ""; order: 1; width: 100% }
  tfoot tr { border-top: 1px solid ${outline}; border-bottom: 0 }
  tr th, tr td { box-sizing: border-box; padding: 0 0.3em; border: 0 }
  .date { width: auto; min-width: 6.5rem }
  .word { width: auto }
  .text { flex: 1 1 0; min-width: auto; max-width: 100% }
  .figure, .in, .out { order: 2; flex: 1 1 0; width: auto }
}`;
}
