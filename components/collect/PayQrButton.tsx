import { useState, type ReactElement } from "react";
import { Button, IconButton, Prompt, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { read } from "@/lib/db/core";
import { balanceNow } from "@/lib/db/entries";
import type { PartyAccount } from "@/lib/db/parties";
import { showMoney } from "@/lib/ledger/money";
import type { Minor } from "@/lib/ledger/types";
import { upiLink } from "@/lib/messages/upi";
import { announceFailure } from "@/store/feedback";
import { useSettings } from "@/store/settings";
import { QrCode } from "./QrCode";

/** Shows a QR for what is due now, to be scanned at the counter. */
export function PayQrButton({ party }: { party: PartyAccount }): ReactElement | null {
  const { t } = useLocale();
  const settings = useSettings();
  const [due, setDue] = useState<Minor>();
  if (party.type !== "customer" || !upiLink(settings, party.balance)) return null;
  const link = upiLink(settings, due ?? 0);
  const close = (): void => setDue(undefined);
  return (
    <>
      <IconButton
        icon="qr-code-2"
        label={t("shop.scan")}
        onPress={() => void read((sql) => balanceNow(sql, party)).then(setDue, announceFailure)}
        testID="pay-qr"
      />
      {due !== undefined && (
        <Prompt
          title={t("shop.scan")}
          onDismiss={close}
          buttons={<Button label={t("common.close")} onPress={close} testID="cancel" />}
        >
          <View className="items-center gap-1">
            {link && <QrCode text={link} label={t("shop.scan")} />}
            <Text size="figure" weight="bold">
              {showMoney(Math.max(due, 0), settings)}
            </Text>
            <Text size="small" tone="muted" className="text-center">
              {t("shop.payTo", { id: settings.shopPayId })}
            </Text>
          </View>
        </Prompt>
      )}
    </>
  );
}
