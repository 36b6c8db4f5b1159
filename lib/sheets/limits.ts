export const MAX_FILE_MEGABYTES = 64;
/** A workbook is a zip archive, and may hold far more than its size says. */
export const MAX_UNPACKED_MEGABYTES = 200;
export const MAX_SHEET_ROWS = 300_000;
export const MAX_SHEET_COLUMNS = 256;
