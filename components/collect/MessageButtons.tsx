import type { ReactElement } from "react";
import { Button, View } from "@/components/ui";
import type { Messages } from "@/hooks/collect/useMessages";
import { useLocale } from "@/hooks/shell/useLocale";

export function MessageButtons({
  messages: { number, step, send, skip },
}: {
  messages: Messages;
}): ReactElement {
  const { t } = useLocale();
  const share = {
    icon: "share",
    label: t("reports.share"),
    onPress: () => send(),
    testID: "remind-share",
  } as const;
  return (
    <View className="flex-1 gap-2">
      <View className="flex-row flex-wrap gap-2">
        {step.data?.run && (
          <Button
            small
            variant="plain"
            className="grow"
            label={t("collect.skip")}
            onPress={skip}
            testID="remind-skip"
          />
        )}
        {number && <Button small variant="tinted" className="grow" {...share} />}
        {number && (
          <Button
            small
            variant="tinted"
            className="grow"
            icon="sms"
            label={t("collect.channel.sms")}
            onPress={() => send("sms")}
            testID="remind-sms"
          />
        )}
      </View>
      {number ? (
        <Button
          icon="chat"
          label={t("collect.channel.whatsapp")}
          onPress={() => send("whatsapp")}
          testID="remind-whatsapp"
        />
      ) : (
        <Button {...share} />
      )}
    </View>
  );
}
