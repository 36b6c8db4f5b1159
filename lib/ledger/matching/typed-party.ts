import { MAX_LENGTH } from "@/constants/limits";
import { toAsciiDigits } from "../digits";
import { tidyLine } from "../text";
import { isDialled } from "./phones";

export type TypedParty = { name: string } | { phone: string };

/** A shorter number is more likely a flat or a stall. */
const FEWEST_PHONE_DIGITS = 5;

/** What the party form starts from, when a search finds nobody. */
export function partyFromSearch(search: string): TypedParty {
  const typed = tidyLine(search.slice(0, MAX_LENGTH.search));
  const joined = toAsciiDigits(typed).replace(/ /g, "");
  return isDialled(joined) && joined.length >= FEWEST_PHONE_DIGITS ? { phone: typed } : { name: typed };
}
