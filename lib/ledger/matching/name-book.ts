import type { PartyFields } from "@/lib/db/parties";
import { foldKeepingMarks, foldText } from "../fold";
import { phoneKeyOf } from "./phones";
import { indexSounds, type SoundIndex } from "./sound-index";
import { isShort, soundsOf } from "./sounds";
import { titleOf, withoutTitles, type Title } from "./titles";

/** The forms in which a party is searched. */
export interface SearchKeys {
  name: string;
  phone: string;
  sounds: string;
}

export function searchKeysOf({ name, phone }: Pick<PartyFields, "name" | "phone">): SearchKeys {
  const sounds = soundsOf(foldKeepingMarks(name)).join(" ");
  return { name: foldText(name), phone: phoneKeyOf(phone ?? ""), sounds };
}

export interface Listing extends SearchKeys {
  /** The party's row number. */
  number: number;
  /** How many of its words are neither short nor titles. */
  fullWords: number;
}

/** Every party's keys, and no figures, so that entries never make it stale. */
export interface NameBook {
  listings: Listing[];
  bySound: SoundIndex<Listing>;
  byTitle: Map<Title, Listing[]>;
}

export function nameBookOf(parties: Omit<Listing, "fullWords">[]): NameBook {
  const byTitle: NameBook["byTitle"] = new Map();
  const listings = parties.map(({ number, name, phone, sounds }) => {
    const words = sounds.split(" ");
    const fullWords = withoutTitles(words).filter((sound) => !isShort(sound)).length;
    const listing = { number, name, phone, sounds, fullWords };
    for (const word of words) {
      const title = titleOf(word);
      if (title && !byTitle.get(title)?.push(listing)) byTitle.set(title, [listing]);
    }
    return listing;
  });
  return { listings, bySound: indexSounds(listings), byTitle };
}
