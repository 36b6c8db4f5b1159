import type { ReactElement } from "react";
import { AccessFields } from "@/components/backup/AccessFields";
import { Button, Notice, Sheet } from "@/components/ui";
import type { ScreenProps } from "@/hooks/routes";
import { useLocale } from "@/hooks/useLocale";
import { useRestore } from "@/hooks/useRestore";

export function RestoreScreen({ route }: ScreenProps<"Restore">): ReactElement {
  const { t } = useLocale();
  const { control, problem, fetch } = useRestore(route.params?.url ?? "");
  return (
    <Sheet
      title={t("backup.restore.title")}
      problem={problem}
      footer={
        <Button label={t("backup.restore.fetch")} className="flex-1" onPress={fetch} testID="restore-fetch" />
      }
    >
      <Notice message={t("backup.restore.intro")} />
      <AccessFields control={control} names={["url", "pin", "secret"]} />
    </Sheet>
  );
}
