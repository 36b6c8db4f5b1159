import { MAX_AMOUNT } from "@/constants/limits";
import type { BookParty } from "@/lib/db/imports";
import { asBalanceOf } from "@/lib/ledger/balance";
import { foldText } from "@/lib/ledger/fold";
import { nameBookOf, searchKeysOf } from "@/lib/ledger/matching/name-book";
import { inAnyOrder } from "@/lib/ledger/matching/namesakes";
import { nationalKeysOf } from "@/lib/ledger/matching/phones";
import { similarRanks } from "@/lib/ledger/matching/similar";
import { Refusal } from "@/lib/ledger/refusal";
import { PARTY_TYPES, type Minor, type PartyType } from "@/lib/ledger/types";
import { balanceFor, toGet } from "../cells/sides";
import { addTo, bestOf, distinct, grouped } from "../collections";
import { stock, type StockAnswer } from "../guesses";
import { NEW_PARTY } from "../layout/roles";
import type { Pace } from "../pace";
import type { Reading } from "../read/reading";
import { phonesDiffer, type FileParty } from "../read/roster";

export interface PlannedParty {
  /** Under it the owner may choose the id of a party in the book, or NEW_PARTY. */
  key: string;
  read: FileParty;
  type: PartyType;
  /** The party in the book that it is. */
  known: BookParty | undefined;
  /** Those that it may be. They are only offered. */
  offers: BookParty[];
  /** A new party's opening balance, or what is added to a known one's. */
  opening: Minor;
  /** What its entries in the file add to its balance, and what those not yet in the book add. */
  moved: Minor;
  added: Minor;
}

const MOST_OFFERS = 2;
const PARTIES_AT_ONCE = 50;

export const balanceOf = ({ known, opening, added }: PlannedParty): Minor =>
  (known?.balance ?? 0) + opening + added;

function offerer(book: BookParty[]): (party: FileParty) => BookParty[] {
  if (book.length === 0) return () => [];
  const names = nameBookOf(
    book.map(({ nameKey, phoneKey, sounds }, number) => ({ number, name: nameKey, phone: phoneKey, sounds })),
  );
  const byKey = new Map<string, BookParty[]>();
  for (const party of book)
    for (const key of [inAnyOrder(party.nameKey), ...nationalKeysOf(party.phoneKey)])
      addTo(byKey, key, party);
  return (party) => {
    const keys = searchKeysOf(party);
    const alike = [...nationalKeysOf(keys.phone), inAnyOrder(keys.name)].flatMap(
      (key) => byKey.get(key) ?? [],
    );
    const sounding = similarRanks(names, keys, { wholeWords: true })
      .flat()
      .flatMap(({ number }) => book[number] ?? []);
    return distinct([...alike, ...sounding]).slice(0, MOST_OFFERS);
  };
}

/** Gives the type of a party whose row does not say. */
function typer(
  reading: Reading,
  namesakesOf: (party: FileParty) => BookParty[],
): (party: FileParty) => PartyType | undefined {
  const { likelyType, roster, setting } = reading;
  const untyped = roster.parties.filter((party) => !party.type);
  const strangers = untyped.filter((party) => namesakesOf(party).length === 0);
  const owed = (party: FileParty): Minor =>
    toGet("customer", party.listed ?? party.opening ?? { get: 0, due: 0 });
  const says = (party: FileParty): boolean => Boolean(party.sided || party.traded || party.leaning);
  const isSettled =
    strangers.some(says) &&
    strangers.every((party) => says(party) || (party.entryCount === 0 && owed(party) === 0));
  const isMixed = distinct(strangers.flatMap(({ traded }) => traded ?? [])).length > 1;
  const likeliest =
    strangers.length === 0
      ? "asInBook"
      : isSettled || isMixed
        ? "bySide"
        : (strangers.find(({ traded }) => traded)?.traded ?? likelyType);
  const options = stock(...distinct<StockAnswer>([likeliest, ...PARTY_TYPES, "bySide"]));
  const chosen =
    untyped.length > 0 &&
    setting.guesses.settle({ topic: "type", options, sure: strangers.length === 0 || isSettled });

  return (party) => {
    if (party.type) return party.type;
    // Gave and Got mean the same on either side, so entries go to the party of that name whichever it is.
    if (namesakesOf(party).length > 0 && (chosen === "asInBook" || party.entryCount > 0)) return party.traded;
    const bySide = owed(party) + (party.listed ? 0 : party.moved) < 0 ? "supplier" : "customer";
    return PARTY_TYPES.find((type) => type === chosen) ?? party.traded ?? party.leaning ?? bySide;
  };
}

/** Finds each party of the file in the book. Only the same name, on the same side and with no other phone, is the same. */
export async function matchParties(reading: Reading, book: BookParty[], pace: Pace): Promise<PlannedParty[]> {
  const { guesses } = reading.setting;
  const byName = grouped(book, ({ nameKey }) => nameKey);
  const byId = new Map(book.map((party) => [party.id, party]));
  const namesakesOf = ({ name, phone }: FileParty): BookParty[] =>
    book.length === 0
      ? []
      : (byName.get(foldText(name)) ?? []).filter((known) => !phonesDiffer(known.phone ?? "", phone));
  const typeOf = typer(reading, namesakesOf);
  const offersFor = offerer(book);
  const claimed = new Set<BookParty>();

  function sameAs(party: FileParty, type: PartyType | undefined, key: string): BookParty | undefined {
    const all = namesakesOf(party).filter((known) => !claimed.has(known) && (!type || known.type === type));
    const byPhone = all.filter(({ phone }) => phone && party.phone);
    const fitting = byPhone.length > 0 ? byPhone : all;
    if (fitting.length < 2) return fitting[0];
    // Our own export says when each namesake was added.
    const { since } = party;
    if (since !== undefined && party.code)
      return bestOf(fitting, ({ createdAt }) => -Math.abs(createdAt - since));
    const owed = party.listed ?? party.opening;
    const broughtBefore =
      owed && fitting.find((known) => known.openingBalance === balanceFor(known.type, owed));
    if (broughtBefore && party.entryCount === 0) return broughtBefore;
    const options = fitting.map((known) => ({ value: known.id, party: known }));
    return byId.get(
      guesses.settle({ topic: "which", of: key, about: party.name, options: [...options, ...stock("new")] }),
    );
  }

  const planned: PlannedParty[] = [];
  for (const [place, read] of reading.roster.parties.entries()) {
    if (place % PARTIES_AT_ONCE === 0) await pace(place / reading.roster.parties.length);
    const key = `party:${read.sheet}.${read.row}.${read.name}`;
    const type = typeOf(read);
    const same = sameAs(read, type, key);
    if (same) claimed.add(same);
    const told = guesses.choices[key];
    const known = told === NEW_PARTY ? undefined : (byId.get(told ?? "") ?? same);
    const offers = same ? [same] : offersFor(read);
    planned.push({
      key,
      read,
      type: type ?? known?.type ?? reading.likelyType,
      known,
      offers,
      opening: 0,
      moved: 0,
      added: 0,
    });
  }
  return planned;
}

/** The opening balance that the file gives a party. A list beside entries states where those entries end. */
function openingInFile({ read, type, known, moved }: PlannedParty, reading: Reading): Minor {
  const [opening, listed] = [read.opening, read.listed].map(
    (owed) => owed && asBalanceOf(known?.type ?? type, type, balanceFor(type, owed)),
  );
  if (listed === undefined || read.entryCount === 0) return listed ?? opening ?? 0;
  if (opening !== undefined || listed === moved) {
    reading.checks.push({
      kind: "closing",
      sheet: read.sheet,
      row: read.row,
      stated: listed,
      ours: (opening ?? 0) + moved,
    });
    return opening ?? 0;
  }
  const chosen = reading.setting.guesses.settle({
    topic: "listed",
    about: read.name,
    options: stock("after", "before"),
  });
  return chosen === "after" ? listed - moved : listed;
}

/** A party that already has figures in the book keeps them, unless the owner says to add the file's. */
export function settleOpening(party: PlannedParty, reading: Reading): void {
  const { read, known } = party;
  const opening = openingInFile(party, reading);
  const leave = (why: "known" | "balanceKept"): void =>
    void reading.leftOut.push({ sheet: read.sheet, row: read.row, text: read.name, why });
  if (opening === 0) return;
  if (known && (known.entryCount > 0 || known.openingBalance !== 0)) {
    if (opening === known.openingBalance || opening === known.balance) return leave("known");
    // Joining is the owner's word that both are this party's.
    const isJoined = known.nameKey !== foldText(read.name);
    if (
      !isJoined &&
      reading.setting.guesses.settle({
        topic: "clash",
        about: known.name,
        options: stock("keep", "add"),
        sure: true,
      }) === "keep"
    )
      return leave("balanceKept");
  }
  if (Math.abs(opening + (known?.openingBalance ?? 0)) > MAX_AMOUNT) {
    reading.leftOut.push({
      sheet: read.sheet,
      row: read.row,
      text: read.name,
      why: new Refusal("amount.tooLarge"),
    });
  } else party.opening = opening;
}
