import { expect } from "@playwright/test";
import { pickCopy } from "./copies";
import { Shop } from "./shop";

export const NOW = "2027-01-20T15:48:30+05:30";

const inIndia = (clock) => new Date(`${clock.length > 10 ? clock : `${clock}T09:00`}+05:30`).toISOString();
const stamps = (clock) => ({ createdAt: inIndia(clock), updatedAt: inIndia(clock), deleted: false });

/** A party goes by its name, an amount is in rupees, Gave is positive and Got negative. A time is as 2027-01-06T15:48. */
export function copyOf({ parties = [], entries = [], notes = [], language = "en", currencySymbol = "₹" }) {
  const idOf = (name) => `party-${parties.findIndex((party) => party.name === name)}`;
  const copy = {
    schemaVersion: 1,
    exportedAt: new Date(NOW),
    deviceId: "test",
    settings: { language, currencySymbol },
    parties: parties.map(({ opening = 0, added = "2026-01-01", ...fields }, index) => ({
      id: `party-${index}`,
      type: "customer",
      openingBalance: opening * 100,
      ...stamps(added),
      ...fields,
    })),
    entries: entries.map(([name, rupees, clock = "2027-01-20", note = ""], index) => ({
      id: `entry-${String(index).padStart(6, "0")}`,
      partyId: name && idOf(name),
      direction: rupees > 0 ? "out" : "in",
      amount: Math.round(Math.abs(rupees) * 100),
      occurredAt: inIndia(clock),
      note,
      ...stamps(clock),
    })),
    notes: notes.map(({ at, ...fields }, index) => ({
      id: `note-${index}`,
      repeat: "none",
      status: "open",
      remindAt: at && inIndia(at),
      updatedAt: inIndia("2027-01-01"),
      ...fields,
    })),
  };
  return Buffer.from(JSON.stringify(copy));
}

/** Starts the app on this book, with a clock that runs on from `now`. */
export async function startWith(shop: Shop, book, now = NOW) {
  await shop.page.clock.install({ time: now });
  await shop.page.goto("/");
  await pickCopy(shop, copyOf(book));
  await shop.tap("confirm");
  await expect(shop.find("total-get")).toBeVisible();
}
