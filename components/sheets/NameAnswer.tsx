import { useState, type ReactElement } from "react";
import { Button, Field } from "@/components/ui";
import { MAX_LENGTH } from "@/constants/limits";
import { useLocale } from "@/hooks/shell/useLocale";
import { fitsLength, tidyLine } from "@/lib/ledger/text";
import { NAMED } from "@/lib/sheets/layout/roles";

/** For a ledger whose party the file does not name. */
export function NameAnswer({ onAnswer }: { onAnswer(value: string): void }): ReactElement {
  const { t } = useLocale();
  const [typed, setTyped] = useState("");
  const name = tidyLine(typed);
  const fits = fitsLength(name, MAX_LENGTH.partyName);
  const isReady = name !== "" && fits;
  const answer = (): void => (isReady ? onAnswer(NAMED + name) : undefined);
  return (
    <Field
      label={t("sheets.typeName")}
      error={fits ? undefined : t("rules.nameTooLong")}
      autoCapitalize="words"
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={answer}
      testID="import-name"
      beside={
        <Button
          small
          variant="plain"
          label={t("sheets.useName")}
          disabled={!isReady}
          onPress={answer}
          testID="import-use-name"
        />
      }
    />
  );
}
