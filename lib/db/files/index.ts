export { liveFile, markLiveFile } from "./catalogue";
export { copyState, countLedger, hasEntries, readDeviceId, type Counts } from "./copies";
export { freezeView, frozenPage, LISTS, thawView, type Deletion, type ListName } from "./frozen-view";
export { bringBack, keptLedgers, replaceLedger, type Alongside, type KeptLedger } from "./replace";
export { stageLedger, type Records } from "./staging";
