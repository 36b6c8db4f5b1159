import type { Language } from "@/constants/choices";
import type { EntryFields } from "@/lib/db/entries";
import type { Party } from "@/lib/db/parties";
import type { LedgerSettings, ShopDetails } from "@/lib/db/settings";
import { localeFor, type Locale } from "@/lib/i18n/locale";
import { translator } from "@/lib/i18n/translator";
import { outlookOf, standingOf } from "@/lib/ledger/balance";
import { isWaived } from "@/lib/ledger/modes";
import type { Minor } from "@/lib/ledger/types";

type Addressee = Pick<Party, "type" | "name" | "language">;

function localeOfParty({ language }: Addressee, settings: LedgerSettings): Locale {
  return localeFor({ ...settings, language: language ?? settings.language });
}

/** The words of a reminder, with {name}, {amount} and {date} to be filled. */
export function usualWords(language: Language): string {
  return translator.getFixedT(language)("parties.message.get", {
    name: "{name}",
    amount: "{amount}",
    day: "{date}",
  });
}

function signed(lines: (string | false)[], { shopName, shopPhone }: ShopDetails): string {
  const shop = [shopName, shopPhone].filter(Boolean).join(", ");
  return [...lines, shop && `– ${shop}`].filter(Boolean).join("\n");
}

export function balanceMessage(party: Addressee, balance: Minor, settings: LedgerSettings): string {
  const { t, money, day, language } = localeOfParty(party, settings);
  const values = { name: party.name, amount: money(Math.abs(balance)), date: day(Date.now()) };
  const outlook = outlookOf(party.type, balance);
  if (outlook !== "get")
    return signed([t(`parties.message.${outlook}`, { ...values, day: values.date })], settings);
  const words = settings.reminderWords[language] || usualWords(language);
  return signed(
    [
      words.replace(/\{(name|amount|date)\}/g, (_, blank: keyof typeof values) => values[blank]),
      settings.shopPayId !== "" && t("shop.payTo", { id: settings.shopPayId }),
    ],
    settings,
  );
}

/** "Got ₹200. ₹300 is now due." */
export function receiptMessage(
  party: Addressee,
  entries: EntryFields[],
  balance: Minor,
  settings: LedgerSettings,
): string {
  const { t, money } = localeOfParty(party, settings);
  const sentences = [
    ...entries.map(({ direction, mode, amount }) =>
      t(`collect.receipt.${isWaived(mode) ? mode : direction}`, { amount: money(amount) }),
    ),
    t(`collect.receipt.${standingOf(balance)}`, { amount: money(Math.abs(balance)) }),
  ];
  return signed([sentences.join(" ")], settings);
}
