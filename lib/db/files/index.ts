export { keptFiles, liveFile, markLiveFile, type KeptFile } from "./catalogue";
export { countLedger, fileIsSound, holdsAnything, type Census } from "./contents";
export { joining } from "./differing";
export {
  deleteEarlierLedger,
  earlierLedgers,
  findLostLedgers,
  markFilesSeen,
  type EarlierLedger,
} from "./earlier";
export { excerptSince, type Excerpt } from "./excerpt";
export { withFrozenView, type FrozenView } from "./frozen-view";
export { forEachList, LISTS, SHAPES, type AnyRecord, type ListName, type Records } from "./lists";
export { bringBack, replaceLedger, setLedgerAside, type Alongside } from "./replace";
export { stageLedger, type StagedFile } from "./staging";
