import { read } from "@/lib/db/core";
import { partyResultPage, readPartyResults } from "@/lib/db/parties";
import { addParty } from "../support/ledger";

/** Every row of a list, read a few at a time as scrolling would. */
export function listAll(request, limit = 3) {
  return read(async (sql) => {
    const head = await readPartyResults(sql, {
      filter: "all",
      order: "name",
      search: "",
      similarWanted: true,
      ...request,
    });
    const rows = [];
    for (;;) {
      const page = await partyResultPage(sql, { after: rows.at(-1), limit }, head);
      rows.push(...page);
      if (page.length < limit) return { ...head, rows };
    }
  });
}

export async function search(text) {
  const { rows } = await listAll({ search: text });
  const names = (wanted) => rows.filter(({ kind }) => kind === wanted).map(({ name }) => name);
  return { exact: names("listed"), similar: names("similar") };
}

export async function addNames(...names) {
  for (const name of names) await addParty({ name });
}
