import * as z from "zod/mini";
import type { TextKey } from "@/lib/i18n/resources";
import { digitsRule, pinsAgree } from "@/lib/ledger/rules";

/** What the owner types to reach a backup. Once checked, `url` is an origin and `pin` has ASCII digits. */
export interface Access {
  url: string;
  pin: string;
  secret: string;
}

export interface SetupInput extends Access {
  pinAgain: string;
}

const ORIGIN = /^https:\/\/(?:[a-z0-9-]{1,63}\.){1,2}(?:firebaseio\.com|firebasedatabase\.app)(?=$|[/?#])/;

function addressFault(address: string): TextKey {
  if (address.includes("console.firebase.google.com")) return "backup.rules.consolePage";
  return address.startsWith("https://") ? "backup.rules.provider" : "backup.rules.https";
}

// The origin salts the key, so every spelling of one address must come to the same text.
const url = z.string().check(
  z.trim(),
  z.toLowerCase(),
  z.regex(ORIGIN, { error: ({ input }) => addressFault(String(input)) }),
  z.overwrite((address) => ORIGIN.exec(address)?.[0] ?? address),
);
const pin = digitsRule.check(z.regex(/^\d{6,8}$/, { error: "backup.rules.pin" satisfies TextKey }));
const secret = z.string().check(z.trim());

export const restoreForm = z.object({ url, pin, secret });

export const setupForm = z.object({ url, pin, pinAgain: digitsRule, secret }).check(pinsAgree);
