import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave it out for a chip that acts and keeps no state. */
  selected?: boolean;
  icon?: IconName;
  testID?: string;
}

export function Chip({ label, selected, icon, ...props }: ChipProps): ReactElement {
  const tone = selected ? "on-fill" : "ink";
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      className="justify-center"
      {...props}
    >
      <View
        className={`min-h-9 max-w-72 flex-row items-center justify-center gap-1 rounded-full border px-3 ${
          selected ? "border-fill bg-fill" : "border-line bg-card"
        }`}
      >
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text size="small" tone={tone} numberOfLines={1} className="shrink px-px">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the edges of a 16-point gutter. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
