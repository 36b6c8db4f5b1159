import type { ReactElement } from "react";
import { Icon, type Glyph } from "./icon";
import { View } from "./primitives";
import { Text } from "./text";
import { Touchable } from "./touchable";

const FILLS = {
  brand: "border-fill bg-fill",
  gain: "border-gain-fill bg-gain-fill",
  loss: "border-loss-fill bg-loss-fill",
};

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
  tone?: keyof typeof FILLS;
  testID?: string;
}

interface SelectorProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Underline tabs, for switching what a screen shows. */
export function SelectorTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap border-b border-line">
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? "brand" : "muted";
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            className={`grow flex-row items-center justify-center gap-1.5 border-b-2 px-1 ${
              selected ? "border-brand" : "border-transparent"
            }`}
            onPress={() => onChange(option.value)}
            testID={option.testID}
          >
            {option.icon && <Icon name={option.icon} tone={tone} size={18} />}
            <Text size="small" weight="semibold" tone={tone} className="shrink text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Buttons side by side, of which the chosen one fills; for a form's choice. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
  columns = options.length,
  small = false,
}: SelectorProps<Value> & { columns?: number; small?: boolean }): ReactElement {
  // Equal shares of a row, unless a label needs more.
  const share = { minWidth: `${100 / columns - 5}%` } as const;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            style={share}
            className={`max-w-full grow flex-row items-center justify-center gap-2 rounded-xl border px-2 py-1 ${
              selected ? FILLS[option.tone ?? "brand"] : "border-outline bg-card"
            }`}
            onPress={() => onChange(option.value)}
            testID={option.testID}
          >
            {option.icon && (
              <Icon name={option.icon} tone={selected ? "on-fill" : (option.tone ?? "muted")} size={18} />
            )}
            <Text
              size={small ? "small" : "body"}
              weight="semibold"
              tone={selected ? "on-fill" : "ink"}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
