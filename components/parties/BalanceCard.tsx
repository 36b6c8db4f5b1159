import type { ReactElement } from "react";
import { View } from "react-native";
import { Button, Card, Money, OUTLOOK_LOOKS, Pill, Text } from "@/components/ui";
import { usePartyActions } from "@/hooks/parties/usePartyActions";
import type { LedgerHead } from "@/hooks/parties/usePartyLedger";
import { useLocale } from "@/hooks/shell/useLocale";
import { openingIsDue, outlookOf, standingOf } from "@/lib/ledger/balance";
import { CallButton } from "./CallButton";

export function BalanceCard({ party }: Pick<LedgerHead, "party">): ReactElement {
  const { t, day } = useLocale();
  const { settleUp, phoneNumbers, call, sendBalance } = usePartyActions(party);
  const standing = standingOf(party.balance);
  const { tone } = OUTLOOK_LOOKS[outlookOf(party.type, party.balance)];
  return (
    <Card className="py-3">
      <Text size="small" tone="muted" testID="party-standing">
        {t(`parties.owes.${party.type}.${standing}`, { name: party.name })}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Money
          amount={Math.abs(party.balance)}
          size="display"
          tone={tone}
          maxFontSizeMultiplier={1.2}
          className="max-w-full"
          testID="party-balance"
        />
        <Pill label={t(`parties.standing.${standing}`)} tone={tone} />
      </View>
      {party.dueSince !== null && (
        <Text size="small" tone="muted" testID="due-since">
          {openingIsDue(party)
            ? t("parties.ledger.dueSinceOpening")
            : t("parties.ledger.dueSince", { day: day(party.dueSince) })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2 pt-2">
        {settleUp && (
          <Button
            small
            variant="tinted"
            className="grow px-2"
            label={t("parties.ledger.settleUp")}
            onPress={settleUp}
            testID="settle-up"
          />
        )}
        <Button
          small
          variant="tinted"
          className="grow px-2"
          label={t("parties.ledger.sendBalance")}
          onPress={sendBalance}
          testID="send-balance"
        />
        <CallButton numbers={phoneNumbers} onCall={call} />
      </View>
    </Card>
  );
}
