import { useState, type ReactElement } from "react";
import { Button, IconButton, Prompt } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";

interface CallButtonProps {
  numbers: string[];
  onCall(number: string): void;
}

/** Calls a party's only number at once, and asks which when there are more. */
export function CallButton({ numbers, onCall }: CallButtonProps): ReactElement | null {
  const { t, digits } = useLocale();
  const [choosing, setChoosing] = useState(false);
  const [first] = numbers;
  if (first === undefined) return null;

  const close = (): void => setChoosing(false);

  function choose(number: string): void {
    close();
    onCall(number);
  }

  return (
    <>
      <IconButton
        icon="call"
        label={t("parties.ledger.call")}
        onPress={() => (numbers.length > 1 ? setChoosing(true) : onCall(first))}
        testID="call"
      />
      {choosing && (
        <Prompt
          title={t("dashboard.whichNumber")}
          onDismiss={close}
          buttons={<Button variant="plain" label={t("common.cancel")} onPress={close} testID="call-cancel" />}
        >
          {numbers.map((number) => (
            <Button
              key={number}
              variant="tinted"
              icon="call"
              label={digits(number)}
              onPress={() => choose(number)}
              testID="call-number"
            />
          ))}
        </Prompt>
      )}
    </>
  );
}
