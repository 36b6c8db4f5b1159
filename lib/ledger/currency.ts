import { CURRENCY_SYMBOLS } from "@/constants/choices";

// Currencies as owners write them, in lower case and with no closing dot.

const RUPEE = [
  "₹ ₨ ৲ rs re inr pkr npr nrs lkr rupee rupees rupaya rupaye rupay",
  "रु रू रुपया रुपये रुपए रुपय रूपया रूपये रूपए रुपैया রু রুপি রুপী রূপি",
].flatMap((words) => words.split(" "));

const LAKH_CURRENCIES = [...RUPEE, ..."৳ tk bdt taka takas টা টাকা टका टाका".split(" ")];

const OTHER_CURRENCIES = [
  "us$ usd dollar dollars ডলার डॉलर डालर",
  "gbp pound pounds পাউন্ড पाउंड पौंड",
  "eur euro euros ইউরো यूरो",
].flatMap((words) => words.split(" "));

const CURRENCIES = [...LAKH_CURRENCIES, ...OTHER_CURRENCIES, ...CURRENCY_SYMBOLS];

const bare = (symbol: string): string => symbol.toLowerCase().replace(/[.:॰ःঃ]$/, "");

export function isKnownCurrency(symbol: string): boolean {
  return CURRENCIES.includes(bare(symbol));
}

export function isRupee(symbol: string): boolean {
  return RUPEE.includes(bare(symbol));
}

export function countsInLakhs(symbol: string): boolean {
  return LAKH_CURRENCIES.includes(bare(symbol));
}

function patternOf(symbol: string): string {
  const literal = symbol.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  // The dot of "Rs.50" closes an abbreviation, as does the zero of "रु० 50". That of "$.50" is a decimal point.
  const closing = /[\p{L}\p{M}₨]$/u.test(symbol) ? "[.:॰ःঃ]|०(?!\\S)" : "\\.(?!\\S)";
  return `${literal}(?:${closing})?`;
}

/** Drops the currency before or after each number of a lower-case sum, and a closing "/-" or "/=". */
export function withoutCurrency(sum: string, ownSymbol: string): string {
  const currency = [ownSymbol, ownSymbol.replace(/\.$/, ""), ...CURRENCIES]
    .filter((symbol) => symbol !== "" && sum.includes(symbol))
    .sort((one, other) => other.length - one.length)
    .map(patternOf);
  const after = [...currency, "/\\s*[-=]"].join("|");
  return sum
    .replace(new RegExp(`(^|[-+*/x])\\s*(?:${currency.join("|")})`, "g"), "$1")
    .replace(new RegExp(`(?:(?:${after})\\s*){1,2}(?=$|[-+*/x=])`, "g"), "");
}

/** The one country that a symbol points to. "Rs" and ₨ serve several. */
export function countryOfSymbol(symbol: string): "IN" | "BD" | undefined {
  if (["₹", "inr"].includes(bare(symbol))) return "IN";
  return ["৳", "tk", "bdt"].includes(bare(symbol)) ? "BD" : undefined;
}
