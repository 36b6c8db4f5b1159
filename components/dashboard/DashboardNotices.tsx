import { useDeferredValue, type ReactElement } from "react";
import { BackupNotice } from "@/components/backup/BackupNotice";
import { RunOffer } from "@/components/collect/RunOffer";
import { EntryButtons } from "@/components/entries/EntryButtons";
import { BypassNotice } from "@/components/lock/BypassNotice";
import { CopyNudge } from "@/components/storage/CopyNudge";
import { FoundLedgers } from "@/components/storage/FoundLedgers";
import { Banner, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { useAtCounter, useLock } from "@/store/lock";
import { DraftOffers } from "./DraftOffers";

export function DashboardNotices(): ReactElement | null {
  const { t } = useLocale();
  const askForPin = (): void => useLock.setState({ pinWanted: true });
  const atCounter = useAtCounter();
  // Each has a query of its own, and most days none has anything to say, so the parties are drawn first.
  if (!useDeferredValue(true, atCounter)) return null;
  return atCounter ? (
    <>
      <Banner
        title={t("lock.counter.open")}
        actions={[{ label: t("lock.unlock"), onPress: askForPin, testID: "close-counter" }]}
        testID="counter-open"
      />
      <View className="flex-row gap-3">
        <EntryButtons />
      </View>
      <DraftOffers />
    </>
  ) : (
    <>
      <BypassNotice />
      <DraftOffers />
      <RunOffer />
      <FoundLedgers />
      <BackupNotice />
      <CopyNudge />
    </>
  );
}
