import { ALL_TIME } from "@/lib/ledger/periods";
import { buildReport } from "@/lib/reports/build";
import { MAX_REPORT_TEXT } from "@/lib/reports/entry-rows";
import { addEntry, addParty, emptyLedger, tamper } from "../support/ledger";
import { addEntries, english, noon, reportOf } from "./support";

let partyId, statement;
/** All at one moment, so that only the tie-breakers tell where a page ends. */
const fill = (length, fields = {}) =>
  addEntries(Array.from({ length }, (_, index) => ({ partyId, note: `#${index}`, ...fields })));

beforeEach(async () => {
  await emptyLedger();
  partyId = await addParty();
  statement = { kind: "statement", partyId };
});

test("the parts of a report hold every row once, in order, and each has the whole report's totals", async () => {
  await fill(2600);
  for (const job of [statement, { kind: "history", scope: "customer" }, { kind: "history", scope: "cash" }]) {
    const whole = await reportOf(job);
    const parts = [];
    for (const skipped of [0, 1100, 2200])
      parts.push(await reportOf(job, { window: { skipped, limit: 1100 } }));
    expect(parts.flatMap(({ rows }) => rows)).toEqual(whole.rows);
    expect(parts).toMatchObject(
      Array(3).fill({ rowCount: 2600, totals: whole.totals, closing: whole.closing }),
    );
  }
  expect((await reportOf(statement)).rows.map((row) => `${row[1]} ${row[4]}`)).toEqual(
    Array.from({ length: 2600 }, (_, index) => `#${index} ${english.money(100 * (index + 1))}`),
  );
});

test("a page says which rows it leaves out, and a part's file is named for it", async () => {
  await fill(25);
  const build = (order) => buildReport(statement, { span: ALL_TIME, locale: english, ...order });
  const gaps = ({ html }) => [...html.matchAll(/class="gap"[^>]*>([^<]*)/g)].map(([, words]) => words);

  expect(gaps(await build({}))).toEqual([]);
  expect(gaps(await build({ firstRows: 4 }))).toEqual(["21 more rows are in the PDF."]);
  const second = await build({ part: { index: 1, size: 10 } });
  expect(second).toMatchObject({
    partCount: 3,
    unshown: 0,
    fileName: expect.stringContaining("(Part 2 of 3)"),
  });
  expect(gaps(second)).toEqual([
    "10 rows are in the parts before this one.",
    "5 more rows follow in later parts. The totals are of all parts.",
  ]);
});

test("notes too long for a web view are refused, not cut, and fit in smaller parts", async () => {
  const length = MAX_REPORT_TEXT / 5000;
  await fill(length, { note: "ক্ষ্ম্যো".repeat(625) });
  const first = (limit) => reportOf(statement, { window: { skipped: 0, limit } });
  await expect(first(length)).rejects.toThrow("reports.tooMuchText");
  expect((await first(length / 2)).rows).toHaveLength(length / 2);
});

test("an entry saved while a report is read is in none of its figures", async () => {
  await fill(2500);
  const saves = [];
  const { html } = await buildReport(statement, {
    span: ALL_TIME,
    locale: english,
    onProgress: () => saves.push(addEntry({ partyId, amount: 7, occurredAt: noon(1, 1), note: "late" })),
  });
  await Promise.all(saves);
  expect(saves).toHaveLength(5);
  expect(html).not.toContain(">late<");
  expect(html).toContain("₹2,500 was due from Ravi Stores.<");
  expect((await reportOf(statement)).verdict).toContain("₹2,500.35 was due");
});

test("leaving stops the reading", async () => {
  await fill(4000);
  const leaving = new AbortController();
  const onProgress = jest.fn(() => leaving.abort());
  await expect(reportOf(statement, { signal: leaving.signal, onProgress })).rejects.toThrow(
    "storage.cancelled",
  );
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test.each([0, 999, 1000, 1002])("a stored count of %i for 1,001 entries gives no report", async (count) => {
  await fill(1001);
  await tamper((sql) => sql.run("UPDATE parties SET entry_count = ?", [count]));
  await expect(reportOf(statement)).rejects.toThrow("reports.figuresDisagree");
});
