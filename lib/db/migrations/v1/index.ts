import { DAYS } from "./days";
import { ENTRIES } from "./entries";
import { NOTES } from "./notes";
import { PARTIES } from "./parties";
import { SETTINGS } from "./settings";

export const VERSION_1 = [SETTINGS, PARTIES, ENTRIES, DAYS, NOTES].join("");
