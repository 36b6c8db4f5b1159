import { useRef, type ReactElement } from "react";
import { useController, type Control, type FieldPathByValue, type FieldValues } from "react-hook-form";
import type { TextInput } from "react-native";
import { Field, IconButton } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { readAmount } from "@/lib/ledger/amount";
import { Refusal } from "@/lib/ledger/refusal";

const OPERATORS = [
  { sign: "+", icon: "add", name: "plus" },
  { sign: "−", icon: "remove", name: "minus" },
  { sign: "×", icon: "close", name: "times" },
] as const;

/** A longer sum is drawn smaller, so that its start stays in view. */
const MOST_LARGE_CHARACTERS = 8;

interface AmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** The form's main field: large, focused on opening, and with keys for sums, which a number pad lacks. */
  main?: boolean;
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
  const { t, money, currencySymbol, digits } = useLocale();
  const input = useRef<TextInput>(null);
  const {
    field: { value, onChange, ref: register },
    fieldState: { invalid },
  } = useController({ control, name });
  const typed: string = value;
  const amount = readAmount(typed, { currencySymbol });

  function append(sign: string): void {
    if (typed.trim() !== "") onChange(typed.replace(/[+−×\s]*$/, sign));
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
      placeholder={`${currencySymbol}${digits("0")}`}
      reading={amount instanceof Refusal ? undefined : money(amount)}
      error={invalid && amount instanceof Refusal ? t(amount.key, amount.values) : undefined}
      beside={
        main &&
        OPERATORS.map(({ sign, icon, name: key }) => (
          <IconButton
            key={key}
            icon={icon}
            label={t(`amount.${key}`)}
            onPress={() => append(sign)}
            testID={`key-${key}`}
          />
        ))
      }
      {...props}
    />
  );
}
