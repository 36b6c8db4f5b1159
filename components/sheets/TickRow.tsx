import type { ReactElement } from "react";
import { Icon, Text, Touchable, View } from "@/components/ui";

interface TickRowProps {
  label: string;
  hint?: string;
  ticked: boolean;
  /** One of several, of which only one can be chosen. */
  single?: boolean;
  onPress(): void;
  testID: string;
}

export function TickRow({ label, hint, ticked, single = false, ...props }: TickRowProps): ReactElement {
  const [on, off] = single
    ? (["radio-button-checked", "radio-button-unchecked"] as const)
    : (["check-box", "check-box-outline-blank"] as const);
  return (
    <Touchable
      role={single ? "radio" : "checkbox"}
      aria-checked={ticked}
      className="flex-row items-center gap-3 py-1.5"
      {...props}
    >
      <Icon name={ticked ? on : off} tone={ticked ? "brand" : "muted"} size={24} />
      <View className="flex-1">
        <Text numberOfLines={3}>{label}</Text>
        {hint ? (
          <Text size="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
