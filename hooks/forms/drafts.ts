import type { DrawerInput } from "@/hooks/counts/drawer-input";
import type { EntryInput } from "@/hooks/entries/entry-input";
import type { PartyInput } from "@/hooks/parties/party-input";
import type { NoteFields } from "@/lib/db/notes";
import type { Instant } from "@/lib/ledger/types";

/** What each form that keeps a draft holds. */
export interface DraftValues {
  entry: EntryInput;
  party: PartyInput;
  note: NoteFields;
  drawer: DrawerInput;
}

export interface DraftOf<Form extends keyof DraftValues> {
  form: Form;
  /** Of the record that the form would save. */
  id: string;
  isEdit: boolean;
  typedAt: Instant;
  /** The owner's own drafts are not offered at the counter. */
  atCounter: boolean;
  values: DraftValues[Form];
}

export type Draft = { [Form in keyof DraftValues]: DraftOf<Form> }[keyof DraftValues];
