import { read, type Sql } from "@/lib/db/core";
import { balanceNow, type EntryFields } from "@/lib/db/entries";
import { liveParty, type PartyAccount } from "@/lib/db/parties";
import { readLedgerSettings } from "@/lib/db/settings";
import { openChat } from "@/lib/device/messaging";
import { shareText } from "@/lib/device/share-text";
import { outlookOf } from "@/lib/ledger/balance";
import { countryOfShop, internationalNumbers } from "@/lib/messages/numbers";
import { balanceMessage, receiptMessage } from "@/lib/messages/words";
import { announce } from "@/store/feedback";
import { currentLocale, useSettings } from "@/store/settings";

/** A message that is ready to hand to another app. */
export interface Message {
  party: PartyAccount;
  text: string;
  /** International, and empty if the party has none that can be trusted. */
  numbers: string[];
  /** Whether it asks for money. */
  isReminder: boolean;
}

/** The party's balance as of now or, with `entries`, a receipt for them. */
export async function readMessage(sql: Sql, partyId: string, entries?: EntryFields[]): Promise<Message> {
  const party = await liveParty(sql, partyId);
  const settings = await readLedgerSettings(sql);
  const balance = await balanceNow(sql, party);
  return {
    party,
    text: entries
      ? receiptMessage(party, entries, balance, settings)
      : balanceMessage(party, balance, settings),
    numbers: internationalNumbers(party.phone ?? "", countryOfShop(settings)),
    isReminder: !entries && outlookOf(party.type, balance) === "get",
  };
}

/** Resolves to false if the owner is known to have closed the sheet unused. */
export async function offerToShare(text: string): Promise<boolean> {
  const delivery = await shareText(text);
  if (delivery === "copied") announce({ message: currentLocale().t("parties.ledger.copied") });
  return delivery !== "declined";
}

/** Goes by the channel that was last used, or by the share sheet if that cannot be had. */
export async function sendReceipt(partyId: string, entries: EntryFields[]): Promise<void> {
  const {
    text,
    numbers: [number],
  } = await read((sql) => readMessage(sql, partyId, entries));
  if (number) await openChat(useSettings.getState().channel, number, text).catch(() => offerToShare(text));
  else await offerToShare(text);
}
