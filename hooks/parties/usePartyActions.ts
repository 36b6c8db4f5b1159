import { offerToShare, readMessage } from "@/hooks/collect/message";
import { useStack } from "@/hooks/shell/routes";
import { read } from "@/lib/db/core";
import type { PartyAccount } from "@/lib/db/parties";
import { dial } from "@/lib/device/dialler";
import { settlement } from "@/lib/ledger/balance";
import { phoneNumbersOf } from "@/lib/ledger/matching/phones";
import { announceFailure } from "@/store/feedback";

/** An action that does not apply is absent. */
export interface PartyActions {
  settleUp?(): void;
  phoneNumbers: string[];
  call(number: string): void;
  sendBalance(): void;
}

export function usePartyActions({ id, type, phone, balance }: PartyAccount): PartyActions {
  const navigation = useStack();

  async function sendBalance(): Promise<void> {
    if (phone !== null) return navigation.navigate("Message", { partyId: id });
    await offerToShare((await read((sql) => readMessage(sql, id))).text);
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
