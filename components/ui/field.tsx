import { cva } from "class-variance-authority";
import type { ReactElement, ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { useLocale } from "@/hooks/shell/useLocale";
import { usePalette } from "@/hooks/shell/usePalette";
import { FONTS } from "@/lib/device/fonts";
import { countCharacters } from "@/lib/ledger/text";
import { View } from "./primitives";
import { Text } from "./text";

const COUNTER_SHOWS_FROM = 0.8;

const box = cva("min-w-0 rounded-xl border bg-card px-3 text-ink web:outline-brand", {
  variants: {
    invalid: { true: "border-loss", false: "border-outline" },
    multiline: { true: "min-h-16 web:[field-sizing:content]", false: "min-h-12" },
    capped: { true: "max-h-36", false: "" },
    whole: { true: "max-w-full grow web:[field-sizing:content]", false: "flex-1" },
    large: { true: "py-1 text-2xl web:font-heavy web:font-bold", false: "py-2 text-base web:font-regular" },
  },
});

interface LabelledProps {
  label: string;
  /** The input as the app has read it, at the end of the label's line. */
  reading?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, reading, hint, error, children }: LabelledProps): ReactElement {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text size="small" weight="semibold" className="max-w-full">
          {label}
        </Text>
        {reading !== undefined && (
          <Text size="small" weight="bold" tone="brand" aria-live="polite" testID="reading">
            {reading}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Text size="small" tone="loss" role="alert" testID="error">
          {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export interface FieldProps
  extends Omit<TextInputProps, "maxLength" | "children">, Omit<LabelledProps, "children"> {
  /** Shows a counter near this many characters. Text past it is kept, and refused on saving. */
  limit?: number;
  large?: boolean;
  /** Past a few lines the box scrolls, so that its counter and error stay in view. */
  capped?: boolean;
  /** The box is at least as wide as its text, and what stands beside it moves below to make room. */
  whole?: boolean;
  /** Controls that stand beside the box. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  reading,
  hint,
  error,
  limit,
  large = false,
  capped = false,
  whole = false,
  beside,
  ...input
}: FieldProps): ReactElement {
  const { language, t } = useLocale();
  const palette = usePalette();
  const used = limit === undefined ? 0 : countCharacters(input.value?.trim() ?? "", limit);
  const counter =
    limit !== undefined && used >= limit * COUNTER_SHOWS_FROM
      ? t("common.lengthUsed", { used, limit })
      : undefined;
  return (
    <Labelled label={label} reading={reading} hint={counter ?? hint} error={error}>
      <View className={`flex-row items-center ${whole ? "flex-wrap justify-end gap-1" : ""}`}>
        <TextInput
          aria-label={label}
          className={box({
            invalid: error !== undefined,
            large,
            capped,
            whole,
            multiline: input.multiline ?? false,
          })}
          style={FONTS[language][large ? "bold" : "regular"]}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? "top" : "center"}
          {...input}
        />
        {beside}
      </View>
    </Labelled>
  );
}
