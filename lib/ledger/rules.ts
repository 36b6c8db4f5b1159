import * as z from "zod/mini";
import { END_OF_TIME, FIRST_INSTANT, MAX_AMOUNT } from "@/constants/limits";
import type { TextKey } from "@/lib/i18n/resources";
import { readAmount, type AmountRules } from "./amount";
import { toAsciiDigits } from "./digits";
import { Refusal } from "./refusal";
import { readSymbol } from "./symbol";
import { fitsLength, tidyLine, tidyText } from "./text";
import type { Minor } from "./types";

// What a value may be, for the forms and the snapshot reader alike. A rule's message is a language key.

const refuse = (key: TextKey): { error: string } => ({ error: key });

function tidied(tidy: (text: string) => string, limit: number, tooLong: TextKey): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(tidy),
    z.refine((value) => fitsLength(value, limit), refuse(tooLong)),
  );
}

export function textRule(limit: number, tooLong: TextKey): z.ZodMiniString<string> {
  return tidied(tidyText, limit, tooLong);
}

/** With `missing`, it may not be empty. */
export function lineRule(limit: number, tooLong: TextKey, missing?: TextKey): z.ZodMiniString<string> {
  const line = tidied(tidyLine, limit, tooLong);
  return missing ? line.check(z.minLength(1, refuse(missing))) : line;
}

export function oneOf<const Choice extends string>(
  choices: readonly Choice[],
): z.ZodMiniType<Choice, Choice> {
  return z.literal(choices);
}

/** Empty text counts as null. */
export function orNull<Value>(rule: z.ZodMiniType<Value, Value>): z.ZodMiniType<Value | null, Value | null> {
  return z.nullable(rule).check(z.overwrite((value) => (value === "" ? null : value)));
}

export const idRule = z.string().check(z.regex(/^[!-~]{1,128}$/));

export const instantRule = z
  .int(refuse("rules.date"))
  .check(z.gte(FIRST_INSTANT, refuse("rules.date")), z.lt(END_OF_TIME, refuse("rules.date")));

export const dayRule = z.iso.date(refuse("rules.date"));

export function amountRule(least: Minor): z.ZodMiniType<Minor, Minor> {
  return z.int().check(z.gte(least), z.lte(MAX_AMOUNT));
}

export const symbolRule = z.string().check(
  z.overwrite(tidyLine),
  z.refine((symbol) => readSymbol(symbol) === symbol),
);

/** An amount or a sum, as the owner types it. */
export function typedAmountRule(rules: AmountRules): z.ZodMiniType<Minor, string> {
  return z.pipe(
    z.string(),
    z.transform((input, context) => {
      const amount = readAmount(input, rules);
      if (!(amount instanceof Refusal)) return amount;
      context.issues.push({ code: "custom", message: amount.key, input });
      return z.NEVER;
    }),
  );
}

export const digitsRule = z.string().check(z.trim(), z.overwrite(toAsciiDigits));

export const pinsAgree = z.refine<{ pin: string; pinAgain: string }>(
  ({ pin, pinAgain }) => pin === pinAgain,
  {
    path: ["pinAgain"],
    ...refuse("backup.rules.pinsDiffer"),
  },
);
