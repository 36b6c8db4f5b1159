import type { ReactElement } from "react";
import { MessageBody } from "@/components/collect/MessageBody";
import { MessageButtons } from "@/components/collect/MessageButtons";
import { Awaiting, Button, EmptyState, Sheet } from "@/components/ui";
import { useMessages } from "@/hooks/collect/useMessages";
import type { ScreenProps } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";

export function MessageScreen({ navigation, route }: ScreenProps<"Message">): ReactElement {
  const { t } = useLocale();
  const { partyId } = route.params;
  const messages = useMessages(partyId);
  const { message, run, left = 0 } = messages.step.data ?? {};
  const passed = run ? run.reminded + run.skipped.length : 0;

  return (
    <Sheet
      title={
        run && message
          ? t("collect.run.place", { place: passed + 1, total: passed + left })
          : t(partyId ? "parties.ledger.sendBalance" : "collect.remindAll")
      }
      failure={messages.failure}
      footer={
        message ? (
          <MessageButtons messages={messages} />
        ) : (
          <Button
            className="flex-1"
            label={t("common.close")}
            onPress={navigation.goBack}
            testID="remind-close"
          />
        )
      }
    >
      {!messages.step.data && <Awaiting query={messages.step} />}
      {message && <MessageBody message={message} messages={messages} />}
      {messages.step.data && !message && (
        <EmptyState
          icon="task-alt"
          title={t("collect.run.ended")}
          hint={t("collect.run.summary", { opened: run?.reminded ?? 0, skipped: run?.skipped.length ?? 0 })}
        />
      )}
    </Sheet>
  );
}
