import { chunksOf, csvOf, ledgerText, planSheet, readLedger } from "./ledgers";

const ROUNDS = 7;

const median = (values) => values.sort((one, other) => one - other)[values.length >> 1];

/** Each job's time, also as a multiple of `JSON.parse` of the same ledger's saved copy. */
export async function timesOf({ copy }) {
  const ledger = readLedger(chunksOf(copy));
  const plain = await ledgerText(ledger, { packed: false });
  const files = [plain, await ledgerText(ledger, { packed: true }), csvOf(ledger)].map(chunksOf);
  const jobs = {
    "JSON.parse": () => JSON.parse(plain),
    "Read and check a copy": () => readLedger(files[0]),
    "Read and check a backup": () => readLedger(files[1]),
    "Pack a whole backup": () => ledgerText(ledger, { packed: true }),
    "Read and check a CSV": () => planSheet(files[2]),
  };
  const times = {};
  for (let round = 0; round < ROUNDS; round += 1) {
    for (const [name, job] of Object.entries(jobs)) {
      const started = performance.now();
      await job();
      (times[name] ??= []).push(performance.now() - started);
    }
  }
  const unit = median(times["JSON.parse"]);
  return Object.entries(times).map(([job, each]) => ({
    job,
    ms: median(each),
    multiple: Math.round(median(each) / unit),
  }));
}
