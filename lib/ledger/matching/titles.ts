import { foldKeepingMarks } from "../fold";
import { soundsOf } from "./sounds";

// Each line is one title, written out and shortened. They are known by sound: Shri stands for Shree too.
const SPELLINGS = {
  before: [
    `Md Mo Moh Mohd Muhd Mhd Mohammad Mohammed Mohammod Muhammad Muhammed Muhammod Mahammad Mahammed
     মোঃ মোহাঃ মুঃ মুহাঃ মহঃ মোহাং এমডি মোহাম্মদ মোহাম্মাদ মোহম্মদ মুহাম্মদ মুহাম্মাদ মুহম্মদ মহম্মদ মহাম্মদ
     मो मोह मु मोहम्मद मुहम्मद महम्मद`,
    `Mst Most Mosa Mossammat Mosammot Mosammet Musammat Mosammad
     মোছাঃ মোসাঃ মুসাম্মৎ মোছাম্মৎ মোছাম্মত মোসাম্মৎ মোসাম্মত মোসাম্মাৎ মোসাম্মদ মোছাম্মদ मुसम्मात मोसम्मात मोसमात`,
    "Sk Sekh Shek Shekh Seikh Sheik Sheikh Shaik Shaikh শেখ সেখ সেক শেইখ শেঃ शेख",
    "Sd Syed Sayed Sayyid Saiyad Sayyad সৈয়দ सैयद सय्यद",
    "Sri Shri Sh শ্রী শ্রীযুক্ত Shriman Sriman শ্রীমান श्री श्रीमान Mr Mister মিঃ মিস্টার मि मिस्टर",
    "Smt Srimati Shrimati Srimoti Shrimoti Srimathi শ্রীমতী श्रीमती Mrs মিসেস मिसेज मिसेज़ मिसेस",
    "Ms Miss মিস मिस Sushri Susri सुश्री",
    "Km Kum Kumari কুঃ কুমারী कु कुमारी",
    "Dr Doctor Daktar ডাঃ ডঃ ডাক্তার ডক্টর डॉ डा डॉक्टर डाक्टर",
    "Prof Professor প্রফেসর অধ্যাপক प्रो प्रोफेसर",
    "Adv Advocate অ্যাডঃ অ্যাডভোকেট एड एडवोकेट",
    "Er Engr Engineer ইঞ্জিঃ ইঞ্জিনিয়ার इंजी इंजीनियर",
    "Pt Pandit পণ্ডিত पं पंडित पण्डित",
    "Haji Hazi Alhaj Alhaz হাজী আলহাজ আলহাজ্ব हाजी",
    "Maulana Moulana Mawlana মাওঃ মাওলানা মৌলানা मौ मौलाना",
    "Janab Jonab জনাব जनाब",
    "Messrs মেসার্স मेसर्स मैसर्स",
  ],
  after: ["Bhai Vai Bhaiya ভাই ভাইয়া भाई भैया", "Ji জি जी", "Saheb Sahab Sahib Shaheb Sb সাহেব साहब साहेब"],
  within: [
    "Abdul Abdur Abdus Abd Ab আঃ আব্দুল আবদুল আব্দুর আবদুর আব্দুস আবদুস अब्दुल",
    "Kumar Kr কুমার कुमार",
    "Prasad Pd প্রসাদ प्रसाद",
    "Chandra Ch চন্দ্র चंद्र चन्द्र",
  ],
};

export interface Title {
  /** Before or after a name it is a courtesy. Within one, it is a part of the name that is often shortened. */
  stands: keyof typeof SPELLINGS;
}

function titlesBySound(): Map<string, Title> {
  const titles = new Map<string, Title>();
  for (const stands of ["before", "after", "within"] as const) {
    for (const line of SPELLINGS[stands]) {
      const title = { stands };
      for (const sound of soundsOf(foldKeepingMarks(line))) titles.set(sound, title);
    }
  }
  return titles;
}

let titles: Map<string, Title> | undefined;

/** The same object for every spelling of one title. */
export function titleOf(sound: string): Title | undefined {
  return (titles ??= titlesBySound()).get(sound);
}

/** A name's sounds without the courtesies around them. "Rahim Sheikh" keeps its surname, and "Mohammad" itself. */
export function withoutTitles(sounds: string[]): string[] {
  let [from, to] = [0, sounds.length];
  while (to - from > 1 && titleOf(sounds[to - 1]!)?.stands === "after") to -= 1;
  while (to - from > 1 && titleOf(sounds[from]!)?.stands === "before") from += 1;
  return sounds.slice(from, to);
}

let written: Set<string> | undefined;

/** By its spelling alone, so that a list can ask without the sounds being loaded. */
export function isWrittenTitle(word: string): boolean {
  written ??= new Set(SPELLINGS.before.join(" ").normalize().toLowerCase().split(/\s+/));
  return written.has(word.normalize().toLowerCase());
}
