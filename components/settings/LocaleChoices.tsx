import { useState, type ReactElement } from "react";
import { Card, Choice, Field, Labelled } from "@/components/ui";
import { CURRENCY_SYMBOLS } from "@/constants/choices";
import { useLocale } from "@/hooks/shell/useLocale";
import { showMoney, type NumberStyle } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import { completesSymbol, readSymbol } from "@/lib/ledger/symbol";
import { LanguageChoice } from "./LanguageChoice";

const SAMPLE_AMOUNT = 12_345_650;

interface LocaleChoicesProps {
  onChange(changes: Partial<NumberStyle>): void;
  onValidity?(valid: boolean): void;
}

export function LocaleChoices({ onChange, onValidity }: LocaleChoicesProps): ReactElement {
  const { t, language, currencySymbol } = useLocale();
  const offered = CURRENCY_SYMBOLS.some((symbol) => symbol === currencySymbol);
  const [typed, setTyped] = useState(offered ? "" : currencySymbol);
  // What the book goes back to while the field is empty or refused.
  const [kept, setKept] = useState(currencySymbol);
  const reading = readSymbol(typed.trim() || kept);

  function choose(text: string, fallback: string): void {
    const symbol = readSymbol(text.trim() || fallback);
    const valid = !(symbol instanceof Refusal);
    setTyped(text);
    setKept(valid && completesSymbol(typed, text) ? symbol : fallback);
    onValidity?.(valid);
    onChange({ currencySymbol: valid ? symbol : fallback });
  }

  return (
    <Card className="gap-3">
      <Labelled label={t("settings.language")}>
        <LanguageChoice
          value={language}
          onChange={(value) => onChange({ language: value })}
          testID="language"
        />
      </Labelled>
      <Labelled label={t("settings.currency")}>
        <Choice
          columns={3}
          label={t("settings.currency")}
          options={CURRENCY_SYMBOLS.map((value) => ({ value, label: value, testID: `currency-${value}` }))}
          value={currencySymbol}
          onChange={(symbol) => choose("", symbol)}
        />
      </Labelled>
      <Field
        label={t("settings.ownSymbol")}
        value={typed}
        onChangeText={(text) => choose(text, kept)}
        onBlur={() => setKept(reading instanceof Refusal ? kept : reading)}
        autoCorrect={false}
        error={reading instanceof Refusal ? t(reading.key) : undefined}
        hint={t("settings.sample", { amount: showMoney(SAMPLE_AMOUNT, { language, currencySymbol }) })}
        testID="currency-custom"
      />
    </Card>
  );
}
