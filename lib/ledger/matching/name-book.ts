import type { PartyFields } from "@/lib/db/parties";
import { foldText } from "../fold";
import { phoneKeyOf } from "./phones";
import { indexSounds, type SoundIndex } from "./sound-index";
import { isShort, soundsOf } from "./sounds";

/** The forms in which a party is searched. */
export interface SearchKeys {
  name: string;
  phone: string;
  sounds: string;
}

export function searchKeysOf({ name, phone }: Pick<PartyFields, "name" | "phone">): SearchKeys {
  const folded = foldText(name);
  return { name: folded, phone: phoneKeyOf(phone ?? ""), sounds: soundsOf(folded).join(" ") };
}

export interface Listing extends SearchKeys {
  /** The party's row number. */
  number: number;
  /** How many of its words are not short. */
  fullWords: number;
}

/** Every party's keys, and no figures, so that entries never make it stale. */
export interface NameBook {
  listings: Listing[];
  bySound: SoundIndex<Listing>;
}

export function nameBookOf(parties: Omit<Listing, "fullWords">[]): NameBook {
  const listings = parties.map(({ number, name, phone, sounds }) => {
    const fullWords = sounds.split(" ").filter((sound) => !isShort(sound)).length;
    return { number, name, phone, sounds, fullWords };
  });
  return { listings, bySound: indexSounds(listings) };
}
