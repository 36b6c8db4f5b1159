export { holdingLedger, openEarly, read } from "./connection";
export { commits, damage, doubts, TABLES, type Table, ownerWanted, upgrades } from "./events";
export { explainFailure } from "./failures";
export { createQueue } from "./queue";
export { readRevision } from "./revision";
export { absentValues, rulesOf, STAMP_FIELDS, valuesOf, type FieldSpecs } from "./shape";
export type { PageRequest, Sql } from "./sql";
