import * as fc from "fast-check";
import { read } from "@/lib/db/core";
import { stageSnapshot } from "@/lib/snapshot/stage";
import { snapshotText } from "../../bench/seed";
import { SCRIPTS } from "../../bench/words";
import { everyReport } from "./reports";

export const NOW = Date.UTC(2027, 0, 20, 10);

const AMOUNT_PARTS = [
  ..."0123456789১৫२७..,,+-*/x×% ",
  "00",
  "500",
  "1,250",
  "Rs. ",
  "₹",
  " টাকা",
  "रु.",
  "/-",
  "\u00a0",
];
const NAME_PARTS = [
  ...SCRIPTS.flatMap(({ given, family }) => [...given, ...family]),
  "Md",
  "মোঃ",
  "Smt.",
  "Émile",
  "İ",
  "ß",
  "डीज़ल",
  "রা\u09df",
  "98",
];

/** The VM has no SQLite, so each report is made here first, and the answers to its queries are played back there. */
async function answersToReports() {
  const answers = [];
  await read(async ({ all }) => {
    const sql = {
      all: async (...query) => (answers.push(await all(...query)), structuredClone(answers.at(-1))),
    };
    await everyReport(sql);
  });
  return answers;
}

export async function inputsFor(seed, size) {
  const some = (arbitrary, numRuns) => fc.sample(arbitrary, { seed, numRuns });
  const joined = (parts, most, separator) =>
    fc
      .array(fc.constantFrom(...parts), { minLength: 1, maxLength: most })
      .map((chosen) => chosen.join(separator));
  const copy = [...snapshotText(size, seed)].join("");
  await (await stageSnapshot([copy])).replace();
  return {
    now: NOW,
    copy,
    amounts: some(joined(AMOUNT_PARTS, 6, ""), 3000),
    names: some(joined(NAME_PARTS, 3, " "), 300),
    instants: some(fc.noBias(fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2030, 0) })), 300),
    answers: await answersToReports(),
  };
}
