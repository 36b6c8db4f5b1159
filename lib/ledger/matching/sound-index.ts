import { allowanceFor, gapCost, swapCost } from "./sound-costs";

/** Added when the typed word is only the start of a name's word. */
const UNFINISHED = 5;

/** How far the start of a word may overdraw its own allowance. It stops a long word from spending everything at once. */
const OVERDRAFT = 7;

interface Term<Owner> {
  sound: string;
  owners: Owner[];
  /** How many of its first letters the term before it has too. */
  shared: number;
}

/** Every distinct word and pair of neighbouring words, in alphabetical order. */
export type SoundIndex<Owner> = Term<Owner>[];

export function indexSounds<Owner extends { sounds: string }>(owners: Owner[]): SoundIndex<Owner> {
  const ownersBySound = new Map<string, Owner[]>();
  for (const owner of owners) {
    const words = owner.sounds.split(" ");
    words.forEach((word, place) => {
      // With the next word, so that "ramkumar" can find "Ram Kumar".
      const sound = place + 1 < words.length ? `${word} ${words[place + 1]}` : word;
      if (!ownersBySound.get(sound)?.push(owner)) ownersBySound.set(sound, [owner]);
    });
  }
  return [...ownersBySound.keys()].sort().map((sound, place, sorted) => {
    const before = sorted[place - 1] ?? "";
    let shared = 0;
    while (shared < before.length && before[shared] === sound[shared]) shared += 1;
    return { sound, shared, owners: ownersBySound.get(sound) ?? [] };
  });
}

/** One line of the table of edit costs, after some letters of a term. */
interface Line {
  /** The cost of matching each beginning of the typed word. */
  costs: number[];
  /** Whether any of those costs is still within its limit. */
  hopeful: boolean;
  /** The best match of the whole typed word that ended on an earlier letter. */
  found: number;
}

/**
 * The owners of a word that sounds like `typed`, each with its weighted edit distance. Terms that begin alike
 * share their lines of the table, and a beginning that is already too far rules out all that have it.
 */
export function soundingLike<Owner>(
  index: SoundIndex<Owner>,
  typed: string,
  { wholeWords, allowance = allowanceFor(typed) }: { wholeWords: boolean; allowance?: number },
): Map<Owner, number> {
  const codes = [...typed].map((letter) => letter.charCodeAt(0));
  const typedGaps = codes.map(gapCost);
  const limits = codes.map((_, place) =>
    Math.min(allowance, allowanceFor(typed.slice(0, place + 1)) + OVERDRAFT),
  );
  const last = codes.length;

  function advance({ costs: above, found }: Line, letter: string, inFirstWord: boolean): Line {
    const code = letter.charCodeAt(0);
    const gap = gapCost(code);
    let cost = above[0]! + gap;
    let hopeful = cost <= OVERDRAFT;
    const costs = [cost];
    for (let place = 0; place < last; place += 1) {
      cost = Math.min(
        above[place]! + swapCost(code, codes[place]!),
        above[place + 1]! + gap,
        cost + typedGaps[place]!,
      );
      costs.push(cost);
      hopeful ||= cost <= limits[place]!;
    }
    const ended = letter === " " ? above[last]! : Infinity;
    // A beginning says less than a whole word, so it has to be twice as close.
    const begun = wholeWords ? Infinity : 2 * cost + UNFINISHED + (inFirstWord ? 0 : 2);
    return { costs, hopeful, found: Math.min(found, ended, begun) };
  }

  const start = [0];
  typedGaps.forEach((gap, place) => start.push(start[place]! + gap));
  const lines: Line[] = [{ costs: start, hopeful: true, found: Infinity }];
  const matches = new Map<Owner, number>();

  for (const { sound, shared, owners } of index) {
    if (lines.length > shared + 1) lines.length = shared + 1;
    let line = lines[lines.length - 1]!;
    while (lines.length <= sound.length && line.hopeful) {
      const place = lines.length - 1;
      line = advance(line, sound.charAt(place), sound.lastIndexOf(" ", place) < 0);
      lines.push(line);
    }
    const cost = Math.min(line.found, line.costs[last]!);
    if (cost > allowance) continue;
    for (const owner of owners) matches.set(owner, Math.min(cost, matches.get(owner) ?? cost));
  }
  return matches;
}
