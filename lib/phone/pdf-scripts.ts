/** As both our font families and the fonts' own names have them. */
export const SCRIPTS = ["Bengali", "Devanagari"];

/** The scripts for which a PDF names no font. It names only those that it draws with, and in plain letters. */
export function scriptsMissingFrom(pdf: Uint8Array): string[] {
  const text = new TextDecoder().decode(pdf);
  if (!text.startsWith("%PDF-")) throw new Error(`Not a PDF (${pdf.length} bytes)`);
  return SCRIPTS.filter((script) => !new RegExp(`/(BaseFont|FontName) ?/\\S*${script}`).test(text));
}
