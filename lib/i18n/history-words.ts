import type { Amendment } from "@/lib/db/changes";
import type { Entry, EntryAmendment, ListedEntry } from "@/lib/db/entries";
import type { LedgerAmendment, Party } from "@/lib/db/parties";
import { isWaived, type Mode } from "@/lib/ledger/modes";
import { unitSpan } from "@/lib/ledger/periods";
import { balanceFigure } from "./balance-words";
import type { Locale } from "./locale";
import type { TextKey } from "./resources";

/** One field of a record, before and after an edit. */
export interface Difference {
  field: string;
  label: string;
  was: string;
  became: string;
}

type Wordings<Stored> = Partial<
  Record<keyof Stored, [label: TextKey, value: (locale: Locale, record: Stored) => string]>
>;

/** "Gave", "Got", "Cash In", "Online In", "Discount" and so on. */
export function movementInWords(
  { t }: Locale,
  { partyId, direction, mode }: Pick<Entry, "partyId" | "direction"> & { mode?: Mode | null },
): string {
  if (partyId === null) return t(`entries.${mode === "online" ? mode : "cash"}.${direction}`);
  return t(mode && isWaived(mode) ? `entries.mode.${mode}` : `entries.party.${direction}`);
}

function partyInWords({ t }: Locale, { partyId, partyName }: ListedEntry): string {
  return partyName ?? t(partyId === null ? "history.noParty" : "history.purgedParty");
}

/** "Gave ₹740 · Ravi · 7 Jan 2027, 8:23 pm · rice" */
export function entryInWords(locale: Locale, entry: ListedEntry): string {
  const movement = `${movementInWords(locale, entry)} ${locale.money(entry.amount)}`;
  return [movement, entry.partyName, locale.dayAndTime(entry.occurredAt), entry.note]
    .filter(Boolean)
    .join(" · ");
}

const ENTRY_WORDINGS: Wordings<ListedEntry> = {
  direction: ["entries.direction", movementInWords],
  amount: ["entries.amount", ({ money }, { amount }) => money(amount)],
  mode: ["entries.mode.label", ({ t }, { mode }) => t(`entries.mode.${mode}`)],
  occurredAt: ["time.date", ({ dayAndTime }, { occurredAt }) => dayAndTime(occurredAt)],
  partyId: ["reports.party", partyInWords],
  note: ["reports.note", ({ t }, { note }) => (note === "" ? t("history.noNote") : `“${note}”`)],
};

function orDash<Value>(value: Value | null, word: (value: Value) => string): string {
  return value === null ? "—" : word(value);
}

const PARTY_WORDINGS: Wordings<Party> = {
  name: ["parties.name", (_, { name }) => name],
  type: ["parties.typeLabel", ({ t }, { type }) => t(`parties.type.${type}`)],
  phone: ["history.phone", ({ digits }, { phone }) => orDash(phone, digits)],
  openingBalance: ["parties.opening", (locale, { openingBalance }) => balanceFigure(locale, openingBalance)],
  creditLimit: ["parties.creditLimit", ({ money }, { creditLimit }) => orDash(creditLimit, money)],
  language: [
    "parties.language",
    ({ t }, { language }) => orDash(language, (code) => t(`settings.languages.${code}`)),
  ],
  promisedOn: [
    "collect.promise.ask",
    ({ day }, { promisedOn }) => orDash(promisedOn, (on) => day(unitSpan("day", on).from)),
  ],
  remindedAt: ["history.reminded", ({ day }, { remindedAt }) => orDash(remindedAt, day)],
  archivedAt: ["dashboard.standing.archived", ({ day }, { archivedAt }) => orDash(archivedAt, day)],
};

function differences<Stored>(
  locale: Locale,
  wordings: Wordings<Stored>,
  { earlier, was, became }: Amendment<Stored>,
): Difference[] {
  return Object.keys(wordings).flatMap((field) => {
    const [label, value] = wordings[field as keyof Stored] ?? [];
    if (!label || !value || !(field in earlier)) return [];
    return { field, label: locale.t(label), was: value(locale, was), became: value(locale, became) };
  });
}

export function differencesOf(locale: Locale, amendment: LedgerAmendment): Difference[] {
  return amendment.list === "entries"
    ? differences(locale, ENTRY_WORDINGS, amendment)
    : differences(locale, PARTY_WORDINGS, amendment);
}

/** "Was ₹740, changed 7 Jan, 8:23 pm", or nothing if none of `fields` changed. The year shows unless it is this one. */
export function editInWords(locale: Locale, edit: EntryAmendment, fields?: string[]): string | undefined {
  const { t, year, day, dayInYear, time } = locale;
  const values = differencesOf(locale, edit).filter(({ field }) => fields?.includes(field) ?? true);
  if (values.length === 0) return undefined;
  const at = edit.changedAt;
  const when = t("time.dayAndTime", {
    day: year(at) === year(Date.now()) ? dayInYear(at) : day(at),
    time: time(at),
  });
  return t("history.was", { values: values.map(({ was }) => was).join(" · "), when });
}
