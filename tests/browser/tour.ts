import { MAX_AMOUNT } from "@/constants/limits";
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

export const TOUR_TIME = "2027-01-20T15:48:30+05:30";

/** A small ledger at the limits: the longest name and the largest amount. */
function awkwardCopy(language: string) {
  const { long, short, note } = WORDS[language];
  const at = (day) => `2027-01-${day}T06:30:00.000Z`;
  const stamps = { createdAt: at("01"), updatedAt: at("01"), deleted: false };
  const party = (id, type, name) => ({ id, type, name, phone: "98765 43210", openingBalance: 0, ...stamps });
  const entry = (id, partyId, direction, amount, day) => ({
    id,
    partyId,
    direction,
    amount,
    occurredAt: at(day),
    note,
    ...stamps,
  });
  return JSON.stringify({
    schemaVersion: 1,
    exportedAt: at("20"),
    deviceId: "tour",
    settings: { language, currencySymbol: "₹" },
    parties: [
      party("long", "customer", long),
      party("short", "customer", short),
      party("mill", "supplier", short),
    ],
    entries: [
      entry("1", "long", "out", MAX_AMOUNT, "20"),
      entry("2", "long", "in", 1250, "12"),
      entry("3", "short", "in", 30000, "19"),
      entry("4", "mill", "in", MAX_AMOUNT, "20"),
      entry("5", null, "out", 4500, "02"),
    ],
    notes: [
      {
        id: "1",
        title: long,
        body: note,
        items: [{ text: note, done: false }],
        remindAt: at("25"),
        repeat: "monthly",
        status: "open",
        updatedAt: at("01"),
      },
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
  await pickCopy(shop, Buffer.from(awkwardCopy(language)));
  await stop("open-copy", "confirm");
  await stop("dashboard", "party-row", "confirm");
  await shop.find("search").fill(short);
  await stop("search", "search-summary");
  await shop.find("search").fill("");
  await shop.openParty(long);
  await stop("ledger", "entry-row");
  await stop("ledger-filters", "period-from", "ledger-find", "period-dates");
  await stop("entry-form", "result", "entry-row");
  await stop("party-picker", "party-choice", "entry-party");
  await stop("new-entry", "error", "back", "back", "gave", "save");
  await shop.tap("back", "edit-party");
  await shop.find("party-name").fill(short);
  await stop("party-form", "duplicate-warning");
  await stop("statement", "report-preview", "back", "confirm", "share");
  await stop("cash-book", "entry-row", "back", "back", "tab-cash-book");
  await stop("undo", "undo", "entry-row", "delete");
  await stop("notes", "note-row", "tab-notes");
  await stop("note-editor", "note-title", "note-row");
  await stop("reports", "generate", "back", "tab-reports");
  await stop("backup-setup", "backup-url", "settings", "backup-setup");
  await stop("restore", "restore-fetch", "back", "restore");
  await stop("recently-deleted", "deleted-row", "back", "recently-deleted");
  await stop("check-ledger", "verdict", "back", "check-ledger");
}

export const DOUBLED_TEXT = Object.entries({ xs: 12, sm: 14, base: 16, lg: 18, xl: 20, "2xl": 24, "3xl": 30 })
  .map(
    ([size, points]) =>
      `.text-${size} { font-size: ${points * 2}px !important; line-height: 1.5 !important }`,
  )
  .join("");
