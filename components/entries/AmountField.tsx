import { useRef, type ReactElement, type ReactNode } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import type { TextInput } from "react-native";
import { Field, Text, Touchable, View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { readAmount } from "@/lib/ledger/amount";
import { showMoney } from "@/lib/ledger/money";
import { Refusal } from "@/lib/ledger/refusal";
import type { Minor } from "@/lib/ledger/types";

/** Five keys would crowd the amount out, so two hold a second sign, as on a phone's keyboard. */
const KEYS = [
  { name: "plus", sign: "+", held: { sign: "%", hint: "amount.holdForPercent" } },
  { name: "minus", sign: "−", held: undefined },
  { name: "times", sign: "×", held: { sign: "÷", hint: "amount.holdToDivide" } },
] as const;

/** A longer sum is drawn smaller, so that its start stays in view. */
const MOST_LARGE_CHARACTERS = 8;

/** Past this, the largest amount would be wider than a small phone. */
const LARGEST_SCALE = 2;

/** Each sign has its name under it, since a lone × beside a field means Clear. */
function SumKeys({ onSign }: { onSign(sign: string): void }): ReactElement {
  const { t } = useLocale();
  return (
    <View className="max-w-full flex-row flex-wrap gap-0.5">
      {KEYS.map(({ name, sign, held }) => (
        <Touchable
          key={name}
          repeats
          aria-label={t(`amount.${name}`)}
          accessibilityHint={held && t(held.hint)}
          className="items-center justify-center rounded-xl bg-brand-tint px-1 web:select-none"
          onPress={() => onSign(sign)}
          onLongPress={held && (() => onSign(held.sign))}
          testID={`key-${name}`}
        >
          <View aria-hidden className="flex-row items-start gap-1">
            <Text size="large" weight="bold" tone="brand">
              {sign}
            </Text>
            {held && (
              <Text size="caption" tone="brand">
                {held.sign}
              </Text>
            )}
          </View>
          <Text size="caption" tone="brand">
            {t(`amount.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface AmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
  /** The form's main field: large, focused on opening, and with keys for sums, which a number pad lacks. */
  main?: boolean;
  autoFocus?: boolean;
  placeholder?: string;
  beside?: ReactNode;
  onSubmit(): void;
  testID: string;
}

export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  main = false,
  onSubmit,
  ...props
}: AmountFieldProps<Values, Output>): ReactElement {
  const { t, language, currencySymbol } = useLocale();
  // What is being typed is never masked.
  const money = (amount: Minor): string => showMoney(amount, { language, currencySymbol });
  const input = useRef<TextInput>(null);
  const {
    field: { value, onChange, ref: register },
    fieldState: { invalid },
  } = useController({ control, name });
  const typed: string = value ?? "";
  const amount = readAmount(typed, { currencySymbol });

  function append(sign: string): void {
    if (typed.trim() !== "") onChange(typed.replace(/[-+−×*÷/=\s]*$/, sign).replace(/%%$/, "%"));
    input.current?.focus();
  }

  return (
    <Field
      ref={(box) => {
        input.current = box;
        register(box);
      }}
      value={typed}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      submitBehavior="submit"
      inputMode="decimal"
      autoComplete="off"
      autoFocus={main}
      large={main && typed.length <= MOST_LARGE_CHARACTERS}
      whole
      maxFontSizeMultiplier={LARGEST_SCALE}
      placeholder={money(0)}
      reading={amount instanceof Refusal ? undefined : money(amount)}
      error={invalid && amount instanceof Refusal ? t(amount.key, amount.values) : undefined}
      beside={main && <SumKeys onSign={append} />}
      {...props}
    />
  );
}
