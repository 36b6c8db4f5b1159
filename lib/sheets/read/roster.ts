import { foldText } from "@/lib/ledger/fold";
import { nationalKeysOf, phoneKeyOf, sharesNumberWith } from "@/lib/ledger/matching/phones";
import type { Instant, Minor, PartyType } from "@/lib/ledger/types";
import type { Owed } from "../cells/sides";
import { addTo } from "../collections";

export interface Place {
  sheet: number;
  row: number;
}

/** How a row names its party. What it does not say is empty. */
export interface Mention {
  name: string;
  code: string;
  phone: string;
  type: PartyType | undefined;
}

/** A party as the file has it. */
export interface FileParty extends Mention, Place {
  /** One who is sold to is a customer, and one who is bought from a supplier. */
  traded?: PartyType;
  /** The type that its payments suggest. */
  leaning?: PartyType;
  opening?: Owed;
  /** Its balance in a list of parties. */
  listed?: Owed;
  /** The list says who owes whom: Dr or Cr, receivable or payable. */
  sided?: boolean;
  creditLimit?: Minor;
  since?: Instant;
  archivedAt?: Instant;
  entryCount: number;
  /** What its entries so far add to what the owner will get. */
  moved: Minor;
}

export function phonesDiffer(one: string, other: string): boolean {
  if (one === other || one === "" || other === "") return false;
  const [key, otherKey] = [phoneKeyOf(one), phoneKeyOf(other)];
  return (
    nationalKeysOf(key).length > 0 && nationalKeysOf(otherKey).length > 0 && !sharesNumberWith(key)(otherKey)
  );
}

const keyOf = (name: string): string => foldText(name).replace(/[.,।]$/, "");

const agree = (one: string | undefined, other: string | undefined): boolean =>
  !one || !other || one === other;

/** The parties of a file. Rows of one name are one party, unless a number, a type or a phone tells them apart. */
export class Roster {
  readonly parties: FileParty[] = [];
  private readonly byName = new Map<string, FileParty[]>();
  private readonly byCode = new Map<string, FileParty[]>();
  private readonly byMention = new Map<string, FileParty>();

  add(mention: Mention, { sheet, row }: Place): FileParty {
    const party = { ...mention, name: mention.name || mention.code, sheet, row, entryCount: 0, moved: 0 };
    this.parties.push(party);
    addTo(this.byName, keyOf(party.name), party);
    if (party.code) addTo(this.byCode, party.code, party);
    return party;
  }

  find({ name, code, phone, type }: Mention): FileParty | undefined {
    const fits = (party: FileParty): boolean => agree(party.type, type) && agree(party.code, code);
    return (
      this.byName.get(keyOf(name))?.find((party) => fits(party) && !phonesDiffer(party.phone, phone)) ??
      this.byCode.get(code)?.find(fits)
    );
  }

  findOrAdd(mention: Mention, place: Place): FileParty {
    const key = `${mention.name}\0${mention.code}\0${mention.phone}\0${mention.type}`;
    let party = this.byMention.get(key);
    if (party) return party;
    party = this.find(mention) ?? this.add(mention, place);
    party.phone ||= mention.phone;
    party.type ??= mention.type;
    this.byMention.set(key, party);
    return party;
  }
}
