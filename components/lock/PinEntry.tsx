import type { ReactElement } from "react";
import { Button, Field, Text } from "@/components/ui";
import { useUnlocking } from "@/hooks/lock/useUnlocking";
import { useLocale } from "@/hooks/shell/useLocale";

export const PIN_INPUT = {
  secureTextEntry: true,
  inputMode: "numeric",
  autoComplete: "off",
  autoCorrect: false,
} as const;

/** The PIN, and the other ways in. */
export function PinEntry({ onOpened }: { onOpened?(): void }): ReactElement {
  const { t } = useLocale();
  const { way, setWay, typed, setTyped, error, submit, byBiometrics, byScreenLock } = useUnlocking(onOpened);
  const byPin = way === "pin";
  return (
    <>
      <Field
        {...PIN_INPUT}
        secureTextEntry={byPin}
        autoFocus
        label={t(byPin ? "lock.pin" : "lock.code.label")}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        submitBehavior="submit"
        error={error}
        testID={byPin ? "lock-pin" : "lock-code"}
      />
      <Button
        icon="lock-open"
        label={t("lock.unlock")}
        disabled={!submit}
        onPress={() => submit?.()}
        testID="unlock"
      />
      {byPin && byBiometrics && (
        <Button
          variant="tinted"
          icon="fingerprint"
          label={t("lock.biometrics.label")}
          onPress={byBiometrics}
          testID="unlock-biometrics"
        />
      )}
      {!byPin && byScreenLock && (
        <>
          <Button
            variant="tinted"
            label={t("lock.screenLock.label")}
            onPress={byScreenLock}
            testID="unlock-screen-lock"
          />
          <Text size="caption" tone="muted" className="text-center">
            {t("lock.screenLock.hint")}
          </Text>
        </>
      )}
      <Button
        small
        variant="plain"
        label={t(byPin ? "lock.forgot" : "lock.usePin")}
        onPress={() => setWay(byPin ? "code" : "pin")}
        testID="forgot-pin"
      />
    </>
  );
}
