import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/core";
import mobiles from "libphonenumber-js/mobile/metadata";
import type { LedgerSettings } from "@/lib/db/settings";
import { phoneRegion } from "@/lib/device/region";
import { countryOfSymbol } from "@/lib/ledger/currency";
import { toAsciiDigits } from "@/lib/ledger/digits";
import { phoneNumbersOf } from "@/lib/ledger/matching/phones";

/** As chosen, or else as the symbol or the phone suggests. */
export function countryOfShop({ shopCountry, currencySymbol }: LedgerSettings): string {
  return shopCountry ?? countryOfSymbol(currencySymbol) ?? phoneRegion() ?? "";
}

/** The mobile numbers in a phone field, as "+919876543210". Any that could be another person's is left out. */
export function internationalNumbers(phone: string, country: string): string[] {
  const defaultCountry = isSupportedCountry(country as CountryCode, mobiles)
    ? (country as CountryCode)
    : undefined;
  return phoneNumbersOf(phone).flatMap((written) => {
    const number = parsePhoneNumberFromString(written, { defaultCountry, extract: false }, mobiles);
    return number?.isValid() ? number.number : [];
  });
}

/** "+91" for "IN", or nothing. */
export function callingCodeOf(country: string): string {
  return isSupportedCountry(country as CountryCode, mobiles)
    ? `+${getCountryCallingCode(country as CountryCode, mobiles)}`
    : "";
}

export function countryOfCallingCode(typed: string): string | undefined {
  const code = /^\s*(?:\+|00)?\s*(\d{1,3})\s*$/.exec(toAsciiDigits(typed))?.[1];
  return code && mobiles.country_calling_codes[code]?.[0];
}
