import { MAX_AMOUNT } from "@/constants/limits";
import { copyOf } from "./books";
import { pickCopy } from "./copies";
import { expect, type Shop } from "./shop";

const WORDS = {
  en: {
    long: "Mohammed Abdul Rahman Chowdhury and Sons General Stores Ltd.",
    short: "Meena",
    note: "Rice and oil",
  },
  bn: {
    long: "মোহাম্মদ আব্দুর রহমান চৌধুরী অ্যান্ড সন্স মুদি ও মনিহারি ভাণ্ডার, পূর্ব শ্রীপুর বাজার",
    short: "মীনা",
    note: "চাল ও তেল",
  },
  hi: {
    long: "मोहम्मद अब्दुर्रहमान चौधरी ऐंड संस किराना और जनरल स्टोर्स, पूर्वी श्रीपुर बाज़ार",
    short: "मीना",
    note: "चावल और तेल",
  },
};

/** A small ledger at the limits: the longest name and the largest amount. */
function awkwardCopy(language: string) {
  const { long, short, note } = WORDS[language];
  const party = (name, type = "customer") => ({ name, type, phone: "98765 43210" });
  const most = MAX_AMOUNT / 100;
  return copyOf({
    language,
    parties: [party(long), party(short), party(`${short} 2`, "supplier")],
    entries: [
      [long, most, "2027-01-20", note],
      [long, -12.5, "2027-01-12", note],
      [short, -300, "2027-01-19", note],
      [`${short} 2`, -most, "2027-01-20", note],
      [null, 45, "2027-01-02", note],
    ],
    notes: [
      { title: long, body: note, items: [{ text: note, done: false }], at: "2027-01-25", repeat: "monthly" },
    ],
  });
}

/** Goes through every screen, and calls `visit` on each once it is drawn. */
export async function tour(shop: Shop, language: string, visit: (name: string) => Promise<void>) {
  const { long, short } = WORDS[language];
  async function stop(name: string, shown: string, ...taps: string[]) {
    for (const testID of taps) await shop.find(testID).first().click();
    await expect(shop.find(shown).first()).toBeVisible();
    await visit(name);
  }

  await stop("first-run", "start", `language-${language}`);
  await stop("empty-dashboard", "total-get", "start");
  await stop("empty-cash-book", "today-in", "tab-cash-book");
  await stop("empty-notes", "add-note", "tab-notes");
  await stop("settings", "open-copy", "settings");
  await pickCopy(shop, awkwardCopy(language));
  await stop("open-copy", "confirm");
  await stop("dashboard", "party-row", "confirm");
  await shop.find("search").fill(short);
  await stop("search", "search-summary");
  await shop.find("search").fill("");
  await stop("collect", "due-row", "collect");
  await stop("reminder", "message-preview", "remind-all");
  await stop("reminder-words", "words", "edit-words");
  await stop("shop-details", "shop-name", "back", "shop-invite-add");
  await shop.fill({ "shop-name": short, "shop-pay-id": "shop@okbank" });
  await shop.save();
  await shop.tap("back", "back");
  await shop.openParty(long);
  await stop("ledger", "entry-row");
  await stop("qr", "qr", "pay-qr");
  await stop("promise", "promise-date", "cancel", "will-pay");
  await stop("changes", "change-row", "promise-tomorrow", "party-changes");
  await stop("ledger-filters", "period-from", "back", "ledger-find", "period-dates");
  await stop("entry-form", "result", "entry-row");
  await stop("party-picker", "party-choice", "entry-party");
  await stop("new-entry", "error", "back", "back", "gave", "save");
  await shop.tap("back", "edit-party");
  await shop.find("party-name").fill(short);
  await stop("party-form", "duplicate-warning");
  await stop("statement", "report-preview", "back", "confirm", "share");
  await stop("cash-book", "entry-row", "back", "back", "tab-cash-book");
  await stop("count-cash", "banknote-500", "count-cash", "count-by-note");
  await shop.fill({ "banknote-500": "3" });
  await stop("drawer", "drawer", "save");
  await stop("undo", "undo", "entry-row", "delete");
  await stop("notes", "note-row", "tab-notes");
  await stop("note-editor", "note-title", "note-row");
  await stop("reports", "generate", "back", "tab-reports");
  await stop("backup-setup", "backup-url", "settings", "backup-setup");
  await stop("restore", "restore-fetch", "back", "restore");
  await stop("recently-deleted", "deleted-row", "back", "recently-deleted");
  await stop("check-ledger", "verdict", "back", "check-ledger");
  await stop("earlier-ledgers", "back", "back", "earlier-ledgers");
  await stop("duplicates", "duplicate-pair", "back", "duplicates");
  await stop("new-pin", "lock-pin-again", "back", "app-lock");
  await shop.fill({ "lock-pin": "2468", "lock-pin-again": "2468" });
  await stop("recovery-code", "recovery-code", "save");
  await shop.tap("confirm", "app-lock");
  await shop.fill({ "lock-pin": "2468" });
  await stop("lock-choices", "lock-now", "unlock");
  await stop("locked", "lock-pin", "lock-now");
  await shop.fill({ "lock-pin": "2468" });
  await stop("counter", "counter-open", "unlock", "leave-counter");
  await shop.record("cash-in", "50");
  await stop("counter-pin", "lock-pin", "close-counter");
  await shop.fill({ "lock-pin": "2468" });
  await stop("meanwhile", "meanwhile", "unlock");
}

export const enlargedText = (scale: number) =>
  Object.entries({ xs: 12, sm: 14, base: 16, lg: 18, xl: 20, "2xl": 24, "3xl": 30 })
    .map(
      ([size, points]) =>
        `.text-${size} { font-size: ${points * scale}px !important; line-height: 1.5 !important }`,
    )
    .join("");
