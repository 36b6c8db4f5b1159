import type { ReactElement } from "react";
import { Button, Card, Disc, MenuGroup, MenuItem, Text, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useOpenCopy } from "@/hooks/storage/useOpenCopy";
import { countsInWords } from "@/lib/i18n/counts-words";
import type { Finding } from "@/lib/snapshot/check";
import { saveCopy } from "@/store/saved-copy";

const LOOKS = {
  sound: { icon: "verified", tone: "gain" },
  miscounted: { icon: "calculate", tone: "warn" },
  damaged: { icon: "error-outline", tone: "loss" },
} as const;

function WaysOut(): ReactElement {
  const { t } = useLocale();
  const openCopy = useOpenCopy();
  return (
    <View className="gap-3">
      <Button label={t("storage.save.title")} onPress={saveCopy} testID="save-copy" />
      <Button
        variant="tinted"
        label={t("settings.firstRun.openCopy")}
        onPress={openCopy}
        testID="open-copy"
      />
    </View>
  );
}

function Details({ wrongParties, wrongDays }: Record<"wrongParties" | "wrongDays", number>): ReactElement {
  const { t } = useLocale();
  const tally = (count: number): { hint: string; hintTone: "gain" | "warn" } =>
    count === 0
      ? { hint: t("storage.check.agree"), hintTone: "gain" }
      : { hint: t("storage.check.differ", { count }), hintTone: "warn" };
  return (
    <MenuGroup title={t("storage.check.tested")}>
      <MenuItem
        icon="storage"
        label={t("storage.check.file")}
        hint={t("storage.check.intact")}
        hintTone="gain"
      />
      <MenuItem icon="people" label={t("storage.check.balances")} {...tally(wrongParties)} />
      <MenuItem icon="today" label={t("storage.check.days")} {...tally(wrongDays)} />
    </MenuGroup>
  );
}

export function CheckFinding({ finding }: { finding: Finding }): ReactElement {
  const { t } = useLocale();
  const { verdict } = finding;
  const counts = verdict === "damaged" ? "" : countsInWords(t, finding.counts);
  return (
    <>
      <Card className="items-center gap-2 py-6">
        <Disc large {...LOOKS[verdict]} />
        <Text role="heading" size="large" weight="semibold" className="text-center" testID="verdict">
          {t(`storage.check.${verdict}`)}
        </Text>
        <Text size="small" tone="muted" className="text-center">
          {t(`storage.check.${verdict}Hint`, { counts })}
        </Text>
      </Card>
      {verdict === "damaged" ? <WaysOut /> : <Details {...finding} />}
    </>
  );
}
