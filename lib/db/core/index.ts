export {
  holdingLedger,
  onCommit,
  onDamage,
  openEarly,
  queueDrained,
  read,
  setLedgerAside,
  write,
  writeLocal,
  type Job,
} from "./connection";
export { explainFailure } from "./failures";
export { createQueue } from "./queue";
export { readRevision } from "./revision";
export type { Sql } from "./sql";
