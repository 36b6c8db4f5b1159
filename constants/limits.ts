/** 999,999,999.99 in minor units. */
export const MAX_AMOUNT = 99_999_999_999;

/** Lengths, in characters as a reader counts them. */
export const MAX_LENGTH = {
  partyName: 60,
  phone: 48,
  entryNote: 500,
  shopLine: 200,
  amountText: 100,
  search: 100,
  currencySymbol: 3,
  noteTitle: 80,
  noteBody: 2000,
} as const;

/** A stored instant lies in [FIRST_INSTANT, END_OF_TIME): the years 1970 to 2199. */
export const FIRST_INSTANT = 0;
export const END_OF_TIME = Date.UTC(2200, 0, 1);

export const SEARCH_DEBOUNCE_MS = 150;
