import { describeFailure } from "@/lib/i18n/translator";
import { ALL_TIME } from "@/lib/ledger/periods";
import { buildReport } from "@/lib/reports/build";
import { MAX_REPORT_ENTRIES, MAX_REPORT_TEXT } from "@/lib/reports/entry-rows";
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

test("a report at the limit has every row once, in order; one entry more is refused unread", async () => {
  await fill(MAX_REPORT_ENTRIES);
  const onProgress = jest.fn();
  const { rows } = await reportOf(statement, { onProgress });
  expect(rows.map((row) => `${row[1]} ${row[4]}`)).toEqual(
    Array.from({ length: MAX_REPORT_ENTRIES }, (_, index) => `#${index} ${english.money(100 * (index + 1))}`),
  );
  expect(onProgress.mock.calls.map(([{ done }]) => done / 1000)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  expect((await reportOf({ kind: "history", scope: "customer" })).rows).toHaveLength(MAX_REPORT_ENTRIES);

  await addEntry({ partyId });
  onProgress.mockClear();
  for (const job of [statement, { kind: "history", scope: "customer" }, { kind: "history", scope: "cash" }]) {
    expect(describeFailure(english.t, await reportOf(job, { onProgress }).catch((failure) => failure))).toBe(
      "This period has 10,001 entries, and a report holds up to 10,000. Pick a shorter period.",
    );
  }
  expect(onProgress).not.toHaveBeenCalled();
  expect((await reportOf({ kind: "summary", scope: "customer" })).entryCount).toBe(10_001);
});

test("notes too long for a web view are refused, not cut", async () => {
  await fill(MAX_REPORT_TEXT / 5000, { note: "ক্ষ্ম্যো".repeat(625) });
  await expect(reportOf(statement)).rejects.toThrow("reports.tooMuchText");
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
  expect(saves).toHaveLength(2);
  expect(html).not.toContain(">late<");
  expect(html).toContain("Ravi Stores has to pay ₹2,500.<");
  expect((await reportOf(statement)).verdict).toBe("Ravi Stores has to pay ₹2,500.14.");
});

test("leaving stops the reading", async () => {
  await fill(4000);
  const leaving = new AbortController();
  const onProgress = jest.fn(() => leaving.abort());
  await expect(reportOf(statement, { signal: leaving.signal, onProgress })).rejects.toThrow(
    "no longer wanted",
  );
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test.each([0, 999, 1000, 1002])("a stored count of %i for 1,001 entries gives no report", async (count) => {
  await fill(1001);
  await tamper((sql) => sql.run("UPDATE parties SET entry_count = ?", [count]));
  await expect(reportOf(statement)).rejects.toThrow("reports.figuresDisagree");
});
