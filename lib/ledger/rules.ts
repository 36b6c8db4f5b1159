import * as z from "zod/mini";
import { END_OF_TIME, FIRST_INSTANT, MAX_AMOUNT, MAX_LENGTH } from "@/constants/limits";
import type { TextKey } from "@/lib/i18n/resources";
import { fitsLength, tidyLine, tidyText } from "./text";
import { DIRECTIONS, PARTY_TYPES, REPEATS } from "./types";

// What a record may hold, for the forms and the snapshot reader alike. A rule's message is a language key.

const refuse = (key: TextKey): { error: string } => ({ error: key });

const text = (tidy: (text: string) => string, limit: number, tooLong: TextKey): z.ZodMiniString<string> =>
  z.string().check(
    z.overwrite(tidy),
    z.refine((value) => fitsLength(value, limit), refuse(tooLong)),
  );

export const instantRule = z
  .int(refuse("rules.date"))
  .check(z.gte(FIRST_INSTANT, refuse("rules.date")), z.lt(END_OF_TIME, refuse("rules.date")));

export const partyRules = {
  type: z.enum(PARTY_TYPES),
  name: text(tidyLine, MAX_LENGTH.partyName, "rules.nameTooLong").check(
    z.minLength(1, refuse("rules.nameMissing")),
  ),
  phone: text(tidyLine, MAX_LENGTH.phone, "rules.phoneTooLong"),
  openingBalance: z.int().check(z.gte(-MAX_AMOUNT), z.lte(MAX_AMOUNT)),
};

export const entryRules = {
  direction: z.enum(DIRECTIONS),
  amount: z.int().check(z.gte(1), z.lte(MAX_AMOUNT)),
  occurredAt: instantRule,
  note: text(tidyText, MAX_LENGTH.entryNote, "rules.noteTooLong"),
};

export const noteRules = {
  title: text(tidyLine, MAX_LENGTH.noteTitle, "rules.titleTooLong").check(
    z.minLength(1, refuse("rules.titleMissing")),
  ),
  body: text(tidyText, MAX_LENGTH.noteBody, "rules.bodyTooLong"),
  items: z.array(
    z.object({ text: text(tidyLine, MAX_LENGTH.noteBody, "rules.bodyTooLong"), done: z.boolean() }),
  ),
  repeat: z.enum(REPEATS),
  status: z.enum(["open", "done"]),
};
