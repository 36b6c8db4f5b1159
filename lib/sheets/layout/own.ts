import bn from "@/lib/i18n/bn/sheets.json";
import en from "@/lib/i18n/en/sheets.json";
import hi from "@/lib/i18n/hi/sheets.json";
import type { Role } from "./roles";

/** The columns of the whole book as this app exports it. */
export const BOOK_COLUMNS = {
  parties: ["code", "name", "type", "phone", "opening", "balance", "limit", "since", "archived"],
  entries: ["date", "code", "name", "type", "note", "mode", "out", "in"],
} as const satisfies Record<string, Role[]>;

/** The roles of an export's columns, if these are its titles in any language. */
export function ownRoles(titles: string[]): readonly Role[] | undefined {
  return Object.values(BOOK_COLUMNS).find((roles) =>
    [en, bn, hi].some(({ column }) => roles.every((role, index) => column[role] === titles[index])),
  );
}
