// What it costs to hear one sound for another, or to miss one. The letters are those of sounds.ts.

/** The cost of any change that is not listed. */
const UNRELATED = 16;

/** Sounds that are a kind of another, and may be written in any way that it is. */
// prettier-ignore
const KINDS: Record<string, string> = {
  C: "c", D: "dt", F: "a", M: "m", Q: "ei", T: "t", V: "i", W: "wv", X: "Ss", Y: "y", Z: "s",
};

/** By cost, the pairs of sounds that are written for each other. */
const SWAPS: Record<number, string> = {
  0: "Aa Oa Oo AO Ee nN hH Rd Rr Gg Jg Ia IA IO Ua UA UO Uo",
  1: "sS vw vb jz mN iy Ie Io uw Fe Vu Va XH Zz",
  2: "wb Ao Jj Cs Zj",
  3: "Ae Au wo Ei Jz CS",
  4: "ao ae ei ou Oe Ou fp ey sz SH vu vo",
  6: "au jy cs cS gj nm Ea Ai Oi ck",
  8: "ai ie eo eu io iu dr vf Ii Uu",
  11: "sj",
};

/** By cost, the sounds that one spelling has and another leaves out. A space joins two words. */
const GAPS: Record<number, string> = {
  0: "AO",
  1: "EG",
  2: "HNMWY ",
  3: "ywTVX",
  4: "ahFIU",
  5: "eiouQ",
  8: "vn",
};

const ASCII = 128;
const swaps = new Uint8Array(ASCII * ASCII).fill(UNRELATED);
const gaps = new Uint8Array(ASCII).fill(UNRELATED - 4);

function allowSwap(one: number, other: number, cost: number): void {
  swaps[one * ASCII + other] = swaps[other * ASCII + one] = Math.min(cost, swapCost(one, other));
}

for (let code = 0; code < ASCII; code += 1) swaps[code * ASCII + code] = 0;
for (const [cost, pairs] of Object.entries(SWAPS)) {
  for (const pair of pairs.split(" ")) allowSwap(pair.charCodeAt(0), pair.charCodeAt(1), Number(cost));
}
for (const [kind, sounds] of Object.entries(KINDS)) {
  for (const sound of sounds) {
    for (let other = 0; other < ASCII; other += 1)
      allowSwap(kind.charCodeAt(0), other, swapCost(sound.charCodeAt(0), other));
  }
}
for (const [cost, sounds] of Object.entries(GAPS)) {
  for (const sound of sounds) gaps[sound.charCodeAt(0)] = Number(cost);
}

/** Sounds are given as character codes. */
export function swapCost(one: number, other: number): number {
  return swaps[one * ASCII + other] ?? UNRELATED;
}

export function gapCost(sound: number): number {
  return gaps[sound] ?? UNRELATED;
}

/** How far from a typed word a name's word may lie: further for a word with more consonants to go by. */
export function allowanceFor(sound: string): number {
  const consonants = sound.replace(/[aeiouAEFIOQUVGHN]/g, "").length;
  return Math.min(2 + 3.5 * consonants, 24);
}
