import type { Stamps } from "../core/shape";
import { DRAWER_KEEPER } from "../counts/drawer";
import { ENTRY_KEEPER } from "../entries/entries";
import { NOTE_KEEPER } from "../notes/notes";
import { PARTY_KEEPER } from "../parties/parties";
import { applyUndoable } from "./apply";
import type { RecordList } from "./fields";
import { markRecords, type Keeper } from "./records";

export function keeperOf(list: RecordList): Keeper<Stamps> {
  return { parties: PARTY_KEEPER, entries: ENTRY_KEEPER, notes: NOTE_KEEPER, drawer: DRAWER_KEEPER }[list];
}

/** A party brings back the entries that went with it. */
export function restoreRecord(list: RecordList, id: string): Promise<string> {
  return applyUndoable((batch) => markRecords(batch, keeperOf(list), "restored", [id]));
}
