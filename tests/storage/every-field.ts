import { preferences } from "@/lib/db/settings";
import { MODES } from "@/lib/ledger/modes";
import { DIRECTIONS } from "@/lib/ledger/types";
import {
  addCount,
  addEntry,
  addParty,
  deleteCount,
  deleteNote,
  saveEntry,
  saveNote,
  saveParty,
} from "../support/ledger";
import { ENTRY_IDS, openText, RAHIM, RAVI, SAMPLE_TEXT } from "./support";

/** Every field has, in some record, a value that is neither null nor empty. So has every kind of earlier value. */
export async function fillEveryField(beforeChanges = async () => {}) {
  await openText(SAMPLE_TEXT);
  await beforeChanges();
  await saveNote("rent", { title: "Rent", repeat: "none", status: "open", remindAt: Date.UTC(2030, 0, 1) });
  await saveNote("rent", { items: [{ text: "Oil", done: false }], remindAt: null });
  await deleteNote("rent");
  await saveEntry(ENTRY_IDS[3], { partyId: RAVI, direction: "in", amount: 74_000, occurredAt: 5, note: "" });
  await saveEntry(ENTRY_IDS[3], { partyId: null, note: "back" });
  await saveParty(RAHIM, { name: "Rahim", phone: "017", openingBalance: 0 });
  const partyId = await addParty({
    openingBalance: 900,
    creditLimit: 5,
    language: "bn",
    promisedOn: "2027-02-01",
    remindedAt: 7,
  });
  await addParty({ archivedAt: 9 });
  for (const mode of MODES) for (const direction of DIRECTIONS) await addEntry({ partyId, mode, direction });
  await deleteCount(await addCount({ amount: 1000, note: "night", banknotes: [{ value: 500, count: 2 }] }));
  await preferences.save(SETTINGS);
}

export const SETTINGS = {
  language: "hi",
  currencySymbol: "৳",
  weekStart: "saturday",
  yearStart: "boishakh",
  shopName: "Maa Stores",
  shopPhone: "017",
  shopAddress: "Station Road",
  shopPayId: "maa@upi",
  shopCountry: "BD",
  reminderWords: { bn: "দিন" },
};
