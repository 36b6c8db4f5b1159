import { refuseUnlessOwner } from "@/lib/db/changes";
import { explainFailure, read, type Sql } from "@/lib/db/core";
import type { Entry } from "@/lib/db/entries";
import { countLedger } from "@/lib/db/files";
import { entriesAfter, readBookParties, type BookParty } from "@/lib/db/imports";
import type { FinishedFile } from "@/lib/device/file-types";
import type { Translate } from "@/lib/i18n/translator";
import { ALL_TIME, dayOf } from "@/lib/ledger/periods";
import type { Watch } from "@/lib/snapshot/format";
import { BOOK_COLUMNS } from "../layout/own";
import { paceOf, type Pace } from "../pace";
import { PAGE_ROWS, writeWorkbook, type OutSheet } from "./writer";
import type { OutCell } from "./xml";

type List = keyof typeof BOOK_COLUMNS;
type Cells<Of extends List> = Record<(typeof BOOK_COLUMNS)[Of][number], OutCell>;

const WIDTHS: Partial<Record<keyof Cells<List>, number>> = {
  code: 10,
  name: 30,
  note: 40,
  phone: 18,
  date: 19,
  since: 19,
  archived: 19,
};

async function sheetsOf(sql: Sql, t: Translate, pace: Pace): Promise<OutSheet[]> {
  // A party's number joins it to its entries, and keeps namesakes apart.
  const parties = (await readBookParties(sql)).map((party, place) => ({ ...party, code: place + 1 }));
  const partyOf = new Map(parties.map((party) => [party.id, party]));
  const total = (await countLedger(sql)).entries;

  function partyRow(party: BookParty & { code: number }): OutCell[] {
    const { code, name, type, phone, openingBalance, balance, creditLimit, createdAt, archivedAt } = party;
    const cells: Cells<"parties"> = {
      code,
      name,
      type: t(`parties.type.${type}`),
      phone: phone ?? "",
      opening: { money: openingBalance },
      balance: { money: balance },
      limit: creditLimit === null ? "" : { money: creditLimit },
      since: { at: createdAt, shows: "moment" },
      archived: archivedAt === null ? "" : { at: archivedAt, shows: "moment" },
    };
    return BOOK_COLUMNS.parties.map((role) => cells[role]);
  }

  function entryRow({ partyId, occurredAt, note, mode, direction, amount }: Entry): OutCell[] {
    const party = partyOf.get(partyId ?? "");
    const cells: Cells<"entries"> = {
      date: { at: occurredAt, shows: "moment" },
      code: party?.code ?? "",
      name: party?.name ?? "",
      type: party ? t(`parties.type.${party.type}`) : "",
      note,
      mode: t(`entries.mode.${mode}`),
      out: direction === "out" ? { money: amount } : "",
      in: direction === "in" ? { money: amount } : "",
    };
    return BOOK_COLUMNS.entries.map((role) => cells[role]);
  }

  async function* partyPages(): AsyncGenerator<OutCell[][]> {
    for (let from = 0; from < parties.length; from += PAGE_ROWS) {
      await pace(0);
      yield parties.slice(from, from + PAGE_ROWS).map(partyRow);
    }
  }

  async function* entryPages(): AsyncGenerator<OutCell[][]> {
    let page: Entry[] = [];
    let done = 0;
    do {
      page = await entriesAfter(sql, ALL_TIME, { after: page.at(-1), limit: PAGE_ROWS });
      await pace((done += page.length) / Math.max(total, 1));
      yield page.map(entryRow);
    } while (page.length === PAGE_ROWS);
  }

  const sheet = (list: List, pages: OutSheet["pages"]): OutSheet => ({
    name: t(`sheets.export.${list}`),
    widths: BOOK_COLUMNS[list].map((role) => WIDTHS[role] ?? 16),
    frozenRows: 1,
    head: [BOOK_COLUMNS[list].map((role) => ({ bold: t(`sheets.column.${role}`) }))],
    pages,
  });
  return [sheet("parties", partyPages()), sheet("entries", entryPages())];
}

/** Every live party and entry. All of it is read in one job of the queue, so no write lands in between. */
export function writeBook(t: Translate, watch: Watch = {}): Promise<FinishedFile> {
  refuseUnlessOwner();
  const name = `${t("sheets.export.fileName")} ${dayOf(Date.now())}`;
  return read(async (sql) => writeWorkbook(name, await sheetsOf(sql, t, paceOf(watch)))).catch(
    explainFailure,
  );
}
