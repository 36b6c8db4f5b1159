import { nameBookOf, searchKeysOf } from "@/lib/ledger/matching/name-book";
import { namesakeRanks } from "@/lib/ledger/matching/namesakes";
import { matchParties } from "@/lib/ledger/matching/search";

const keysOf = (name) => searchKeysOf({ name, phone: null });
const bookOf = (names) => nameBookOf(names.map((name, number) => ({ number, ...keysOf(name) })));

function ranksOf(typed, names) {
  const { exact, similar } = matchParties(bookOf(names), typed);
  return [...exact, ...similar]
    .filter((rank) => rank.length > 0)
    .map((rank) => rank.map((number) => names[number]));
}

describe.each([
  "Md Md. MD: Mohd Mohammad Muhammad Mohammed Mohamed মোঃ মো. মো: মুহাম্মদ মোহাম্মদ मो. मो० मो॰ मोहम्मद",
  "Mst Mst. Most Mosammat মোছাঃ মোসাঃ মোছা. মোসাম্মৎ",
  "Sk Sk. Sheikh Shaikh শেখ সেখ शेख़",
  "Sri Shri Shree Sree Mr श्री শ্রী",
  "Smt Smt. Srimati Sreemati Mrs श्रीमती শ্রীমতি",
  "Dr Dr. Doctor ডাঃ ডা. ড. डॉ. डॉ० डॉक्टर",
  "M/s M/S. Messrs মেসার্স मेसर्स",
])("the title %s", (line) => {
  const spellings = line.split(" ");

  test("ranks its holder first, however each side spells it", () => {
    for (const typed of spellings) {
      for (const stored of spellings) {
        const holder = `${stored} রহিম উদ্দিন`;
        const ranks = ranksOf(`${typed} rahim`, ["রহিম", holder, `${stored} অনিল`]);
        expect([typed, ranks]).toEqual([typed, [[holder], ["রহিম"]]]);
      }
    }
  });

  test("may be on one side only", () => {
    for (const title of spellings) {
      expect([title, ranksOf(`${title} फातिमा`, ["Fatema Begum", "Anil"])]).toEqual([
        title,
        [["Fatema Begum"]],
      ]);
      expect(ranksOf("fatema begum", [`${title} ফাতেমা`])).toEqual([[`${title} ফাতেমা`]]);
    }
  });
});

test.each([
  ["mohammad rahim", "মোঃরহিম উদ্দিন"],
  ["মোঃ রহিম", "Md.Rahim Uddin"],
  ["dr md rahim", "আলহাজ্ব মোঃ রহিম উদ্দিন"],
  ["rahim sheikh", "Rahim Sk Tailor"],
  ["abdul karim", "আঃ করিম মিয়া"],
  ["rahim bhai", "রহিম উদ্দিন"],
  ["sri ram", "श्रीराम शर्मा"],
  ["shri ram kumar", "रामकुमार शर्मा"],
  ["sk traders", "এসকে ট্রেডার্স"],
  ["shri om", "ओम प्रकाश शर्मा"],
  ["mohammad", "মোঃ রহিম"],
])("%s finds %s", (typed, name) => expect(ranksOf(typed, [name, "Anil Das"])).toEqual([[name]]));

test.each([
  ["rahim sheikh", "রহিম খান"],
  ["abdul karim", "করিম মিয়া"],
  ["mahmud", "Md Rahim"],
])("%s does not find %s", (typed, name) => expect(ranksOf(typed, [name])).toEqual([]));

test("the party form warns of a name whose title is spelled another way", () => {
  const book = bookOf(["মোছাঃ ফাতেমা বেগম", "মোছাঃ রোকেয়া বেগম"]);
  const warned = namesakeRanks(book, keysOf("Mst Fatema"), undefined).flat();
  expect(warned.map(({ number }) => number)).toEqual([0]);
});
