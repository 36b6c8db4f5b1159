import type { ReactElement } from "react";
import { Choice, Labelled, MenuGroup, MenuItem, Sheet } from "@/components/ui";
import { useSaving } from "@/hooks/forms/useSaving";
import { useStack } from "@/hooks/shell/routes";
import { useLocale } from "@/hooks/shell/useLocale";
import { phoneLock } from "@/lib/device/phone-lock";
import { MINUTES_AWAY, type StoredLock } from "@/lib/lock/stored-lock";
import { announce } from "@/store/feedback";
import { changeLock, leaveCounterOpen, lockNow, replaceLock } from "@/store/lock";
import { phoneAccepts } from "@/store/unlocking";

export function LockChoices({ lock }: { lock: StoredLock }): ReactElement {
  const { t } = useLocale();
  const navigation = useStack();
  const { run, failure } = useSaving();
  const toDashboard = (): void => navigation.popTo("Tabs", { screen: "Dashboard" });

  async function setBiometrics(biometrics: boolean): Promise<void> {
    if (!biometrics || (await phoneAccepts("biometrics"))) await changeLock({ biometrics });
  }

  async function turnOff(): Promise<void> {
    await replaceLock(null);
    navigation.goBack();
    announce({ message: t("lock.isOff") });
  }

  return (
    <Sheet title={t("lock.title")} failure={failure}>
      <Labelled label={t("lock.after")}>
        <Choice
          small
          columns={2}
          label={t("lock.after")}
          options={MINUTES_AWAY.map((count) => ({
            value: String(count),
            label: count === 0 ? t("lock.atOnce") : t("lock.minutes", { count }),
            testID: `lock-after-${count}`,
          }))}
          value={String(lock.minutesAway)}
          onChange={(minutes) => run(() => changeLock({ minutesAway: Number(minutes) }))}
        />
      </Labelled>
      <MenuGroup>
        <MenuItem
          icon="storefront"
          label={t("lock.counter.leave")}
          hint={t("lock.counter.hint")}
          onPress={() => run(() => leaveCounterOpen().then(toDashboard))}
          testID="leave-counter"
        />
        <MenuItem
          icon="lock-outline"
          label={t("lock.now")}
          onPress={() => {
            toDashboard();
            lockNow();
          }}
          testID="lock-now"
        />
        {phoneLock && (
          <MenuItem
            icon="fingerprint"
            label={t("lock.biometrics.label")}
            hint={t("lock.biometrics.hint")}
            isOn={lock.biometrics}
            onPress={() => run(() => setBiometrics(!lock.biometrics))}
            testID="lock-biometrics"
          />
        )}
        <MenuItem
          icon="password"
          label={t("lock.changePin")}
          onPress={() => navigation.navigate("AppLock", { renewing: true })}
          testID="change-pin"
        />
        <MenuItem icon="lock-open" label={t("lock.turnOff")} onPress={() => run(turnOff)} testID="lock-off" />
      </MenuGroup>
    </Sheet>
  );
}
