import type { ReactElement } from "react";
import { Icon, Text, Touchable, View } from "@/components/ui";
import { useCounterpart } from "@/hooks/parties/usePartyLedger";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import type { PartyAccount } from "@/lib/db/parties";
import { balanceInWords } from "@/lib/i18n/balance-words";
import { asBalanceOf, outlookOf } from "@/lib/ledger/balance";

/** The same person on the other side of the book, and what the two balances come to. */
export function Counterpart({ party }: { party: PartyAccount }): ReactElement | null {
  const locale = useLocale();
  const { t, money } = locale;
  const navigation = useStack();
  const other = useCounterpart(party);
  if (!other) return null;
  const net = party.balance + asBalanceOf(party.type, other.type, other.balance);
  return (
    <Touchable
      className="mt-2 flex-row items-center gap-2 rounded-xl bg-warn-tint px-3 py-1"
      onPress={() => navigation.replace("PartyLedger", { partyId: other.id })}
      testID="counterpart"
    >
      <View className="flex-1">
        <Text size="caption" tone="warn">
          {t(`tidy.counterpart.${other.type}`, {
            name: other.name,
            balance: balanceInWords(locale, other.balance),
          })}
        </Text>
        <Text size="caption" weight="semibold" tone="warn">
          {t(`tidy.counterpart.${outlookOf(party.type, net)}`, { amount: money(Math.abs(net)) })}
        </Text>
      </View>
      <Icon name="chevron-right" tone="warn" />
    </Touchable>
  );
}
