import type { ReactElement } from "react";
import { PayQrButton } from "@/components/collect/PayQrButton";
import { PromiseButton } from "@/components/collect/PromiseButton";
import { PromiseLine } from "@/components/collect/PromiseLine";
import { Button, Card, Money, OUTLOOK_LOOKS, Text, View } from "@/components/ui";
import { usePartyActions } from "@/hooks/parties/usePartyActions";
import type { LedgerHead } from "@/hooks/parties/usePartyLedger";
import { useLocale } from "@/hooks/shell/useLocale";
import { openingIsDue, outlookOf, standingOf } from "@/lib/ledger/balance";
import { CallButton } from "./CallButton";

export function BalanceCard({ party }: Pick<LedgerHead, "party">): ReactElement {
  const { t, day } = useLocale();
  const { settleUp, phoneNumbers, call, sendBalance } = usePartyActions(party);
  const { type, name, balance, dueSince, promisedOn } = party;

  return (
    <Card className="p-2">
      <Text size="small" tone="muted" className="px-1" testID="party-standing">
        {t(`parties.owes.${type}.${standingOf(balance)}`, { name })}
      </Text>
      <View className="flex-row flex-wrap items-center justify-end pl-1">
        <Money
          amount={Math.abs(balance)}
          size="display"
          tone={OUTLOOK_LOOKS[outlookOf(type, balance)].tone}
          maxFontSizeMultiplier={1.2}
          className="grow"
          testID="party-balance"
        />
        <PayQrButton party={party} />
        <CallButton numbers={phoneNumbers} onCall={call} />
      </View>
      {dueSince !== null && (
        <View className="flex-row flex-wrap justify-between gap-x-2 px-1 pb-1.5">
          <Text size="caption" tone="muted" testID="due-since">
            {openingIsDue(party)
              ? t("parties.ledger.dueSinceOpening")
              : t("parties.ledger.dueSince", { day: day(dueSince) })}
          </Text>
          {promisedOn !== null && <PromiseLine day={promisedOn} />}
        </View>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {settleUp && (
          <Button
            small
            variant="tinted"
            className="grow px-1"
            label={t("parties.ledger.settleUp")}
            onPress={settleUp}
            testID="settle-up"
          />
        )}
        <Button
          small
          variant="tinted"
          className="grow px-1"
          label={t("parties.ledger.sendBalance")}
          onPress={sendBalance}
          testID="send-balance"
        />
        {balance > 0 && <PromiseButton party={party} />}
      </View>
    </Card>
  );
}
