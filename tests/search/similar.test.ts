import * as fc from "fast-check";
import { read } from "@/lib/db/core";
import { findNamesakes } from "@/lib/db/parties";
import { nameBookOf, searchKeysOf } from "@/lib/ledger/matching/name-book";
import { matchParties } from "@/lib/ledger/matching/search";
import { indexSounds, soundingLike } from "@/lib/ledger/matching/sound-index";
import { addParty, emptyLedger } from "../support/ledger";
import { addNames, search } from "./listing";
import { SPELLINGS } from "./spellings";

beforeEach(emptyLedger);

function finds(typed, name) {
  const { exact, similar } = matchParties(
    nameBookOf([{ number: 1, ...searchKeysOf({ name, phone: null }) }]),
    typed,
  );
  return [...exact, ...similar].flat().length === 1;
}

test("a name is found across scripts and spellings, apart from the exact matches", async () => {
  await addNames("रवि", "রবি", "Ravi Stores", "Rahim", "Mohammed", "Anil");
  expect(await search("ravi")).toEqual({ exact: ["Ravi Stores"], similar: ["रवि", "রবি"] });
  expect(await search("রহিম")).toEqual({ exact: [], similar: ["Rahim"] });
  expect(await search("mohamad")).toEqual({ exact: [], similar: ["Mohammed"] });
});

test("every spelling of a name finds every other", () => {
  const pairs = SPELLINGS.flatMap((line) => line.flatMap((typed) => line.map((name) => [typed, name])));
  expect(pairs.filter(([typed, name]) => !finds(typed, name))).toEqual([]);
});

test("under one pair of different names in two hundred is taken for alike", () => {
  const pairs = SPELLINGS.flatMap((line) =>
    SPELLINGS.filter((other) => other !== line).flatMap((other) => other.map((name) => [line[0], name])),
  );
  expect(pairs.filter(([typed, name]) => finds(typed, name)).length).toBeLessThan(pairs.length / 200);
});

test.each([
  ["suni", "सुनीता देवी"],
  ["kumar ravi", "रवि कुमार"],
  ["ravi ku", "रवि कुमार"],
  ["ramkumar", "राम कुमार शर्मा"],
  ["ram kumar", "रामकुमार"],
  ["md. rahim", "মোঃ রহিম"],
  ["mohammad rahim", "Md Rahim"],
  ["ravi stores", "रवि"],
  ["kgn", "केजीएन स्टोर"],
  ["एमएसएन", "MSN Traders"],
  ["এবিসি", "ABC Store"],
  ["irb", "आईआरबी"],
  ["sopna", "স্বপ্না রানী"],
  ["ravi 12", "रवि १२"],
])("%s finds %s", (typed, name) => expect(finds(typed, name)).toBe(true));

test.each([
  ["ravi", "Raju"],
  ["ramesh", "Rakesh"],
  ["amit", "Sumit"],
  ["mohan", "सोहन"],
  ["ravi kumar", "अनिल कुमार"],
  ["ravi 12", "रवि 13"],
  ["r_vi", "Ravi"],
  ["r", "रवि"],
])("%s does not find %s", (typed, name) => expect(finds(typed, name)).toBe(false));

test("a long shot is listed last, and only while the list is short", async () => {
  await addNames("Sahabgunj", "Sahibganj");
  expect((await search("साहिबगंज")).similar).toEqual(["Sahibganj", "Sahabgunj"]);
  const shops = ["Dairy", "Mill", "Stores", "Tailor"].map((trade) => `Sahibganj ${trade}`);
  await addNames(...shops);
  expect((await search("साहिबगंज")).similar).toEqual(["Sahibganj", ...shops]);
});

test("sharing work between words that begin alike changes no cost", () => {
  const word = fc.string({ unit: fc.constantFrom(..."rabvAiHn"), minLength: 1, maxLength: 6 });
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => ({ sounds: words.join(" ") }));
  fc.assert(
    fc.property(
      fc.array(name, { minLength: 20, maxLength: 40 }),
      word,
      fc.boolean(),
      (names, typed, wholeWords) => {
        const costs = (among) => soundingLike(indexSounds(among), typed, { wholeWords });
        const together = costs(names);
        expect(names.map((one) => together.get(one))).toEqual(names.map((one) => costs([one]).get(one)));
      },
    ),
  );
});

describe("the party form's warning", () => {
  const namesakes = async (name, phone = "", id = "new") =>
    (await read((sql) => findNamesakes(sql, { name, phone }, id))).map(
      (party) => `${party.likeness}: ${party.name}`,
    );

  test("names the same phone, then the same name, then names that sound alike", async () => {
    await addNames("रवि कुमार", "Kumar  RAVI", "Ravi Sharma");
    await addParty({ name: "Anil", phone: "+91 98765 43210", type: "supplier" });
    expect(await namesakes("Ravi Kumar", "098765-43210")).toEqual([
      "phone: Anil",
      "name: Kumar  RAVI",
      "sound: रवि कुमार",
    ]);
  });

  test("is silent for half a word, half a phone and no phone", async () => {
    await addNames("Ravindra");
    await addParty({ name: "Anil", phone: "9876543210" });
    expect(await namesakes("Rav", "43210")).toEqual([]);
    expect(await namesakes("", "-")).toEqual([]);
  });

  test("on an edit, leaves out the party itself, and similar names until the name changes", async () => {
    await addNames("रवि");
    const id = await addParty({ name: "Ravi", phone: "12345" });
    expect(await namesakes("Ravi", "12345", id)).toEqual([]);
    expect(await namesakes("Robi", "12345", id)).toEqual(["sound: रवि"]);
  });
});

test("the stored keys are made as before; if not, the ledgers in use need a migration", () => {
  expect(searchKeysOf({ name: "Chowdhury लक्ष्मी বিশ্বাস", phone: "+91 98765" })).toEqual({
    name: "chowdhury लक्ष्मी বিশ্বাস",
    phone: "+91 98765 9198765\t98765",
    sounds: "cowdHuri lAkXMi biSWasO",
  });
});
