export { tryScratchLedger } from "./trial-ledger";
