/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 40 };

/** In a browser, the id of the frame that shows the report. */
export const PREVIEW_ID = "report-preview";

export const FONT_FAMILIES = "Latin, Bengali, Devanagari, Symbols, sans-serif";
