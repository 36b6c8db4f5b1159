import { useEffect, type ReactElement } from "react";
import { Halt } from "@/components/storage/Halt";
import { AboveKeyboard, Button, FailureNotice, Notice, Prompt, View } from "@/components/ui";
import { useSaving } from "@/hooks/forms/useSaving";
import { useLocale } from "@/hooks/shell/useLocale";
import { phoneLock } from "@/lib/device/phone-lock";
import { announceFailure } from "@/store/feedback";
import { useLock } from "@/store/lock";
import { unlockWithoutKey } from "@/store/unlocking";
import { PinEntry } from "./PinEntry";

function LostKey(): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useSaving();
  return (
    <>
      <Notice tone="warn" message={t("lock.lost")} testID="lock-lost" />
      {failure !== undefined && <FailureNotice failure={failure} />}
      <Button
        icon="lock-open"
        label={t("lock.unlock")}
        onPress={() => run(unlockWithoutKey)}
        testID="unlock"
      />
    </>
  );
}

/** What lies over the screens: the lock, a blank while the app is out of view, or the counter's call for the PIN. */
export function LockHost(): ReactElement | null {
  const { t } = useLocale();
  const { holder, lock, pinWanted, leftAt } = useLock();
  const isOn = lock !== null;

  useEffect(() => {
    if (!isOn) return;
    phoneLock?.hideFromSwitcher(true).catch(announceFailure);
    // It fails if Android has already ended the activity, and then there is nothing left to show.
    return () => void phoneLock?.hideFromSwitcher(false).catch(() => undefined);
  }, [isOn]);

  if (holder === "nobody") {
    return (
      <View className="absolute inset-0 bg-page" testID="lock">
        <AboveKeyboard>
          <Halt icon="lock-outline" title={t("lock.locked")}>
            {isOn ? <PinEntry /> : <LostKey />}
          </Halt>
        </AboveKeyboard>
      </View>
    );
  }
  if (holder === "owner")
    return leftAt === null ? null : <View className="absolute inset-0 bg-page" testID="lock-cover" />;
  if (!pinWanted) return null;
  const close = (): void => useLock.setState({ pinWanted: false });
  return (
    <Prompt
      title={t("lock.needsPin")}
      onDismiss={close}
      buttons={<Button variant="plain" label={t("common.cancel")} onPress={close} testID="cancel" />}
    >
      <PinEntry />
    </Prompt>
  );
}
