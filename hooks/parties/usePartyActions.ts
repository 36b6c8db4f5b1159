import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount } from "@/lib/db/parties";
import { dial } from "@/lib/device/dialler";
import { shareText } from "@/lib/device/share-text";
import { outlookOf, settlement } from "@/lib/ledger/balance";
import { phoneNumbersOf } from "@/lib/ledger/matching/phones";
import { announce, announceFailure } from "@/store/feedback";

/** An action that does not apply is absent. */
export interface PartyActions {
  settleUp?(): void;
  phoneNumbers: string[];
  call(number: string): void;
  sendBalance(): void;
}

export function usePartyActions({ id, type, name, phone, balance }: PartyAccount): PartyActions {
  const { t, money, day } = useLocale();
  const navigation = useStack();

  async function sendBalance(): Promise<void> {
    const values = { name, day: day(Date.now()), amount: money(Math.abs(balance)) };
    const outcome = await shareText(t(`parties.message.${outlookOf(type, balance)}`, values));
    if (outcome === "copied") announce({ message: t("parties.ledger.copied") });
  }

  return {
    settleUp:
      balance === 0
        ? undefined
        : () =>
            navigation.navigate("EntryForm", {
              preset: { partyId: id, ...settlement(type, balance) },
              purpose: "settling",
            }),
    phoneNumbers: phoneNumbersOf(phone ?? ""),
    call: (number) => void dial(number).catch(announceFailure),
    sendBalance: () => void sendBalance().catch(announceFailure),
  };
}
