import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { Card } from "./card";
import { Icon, type Glyph } from "./icon";
import { View } from "./primitives";
import { Text } from "./text";
import type { Tone } from "./tones";
import { Touchable } from "./touchable";

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" size="small" weight="semibold" tone="muted" className="px-1 pt-2">
      {title}
    </Text>
  );
}

/** A card of rows with hairlines between them. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} />}
      <Card className="p-0">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View className="ml-16 h-px bg-line" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface MenuItemProps {
  icon: Glyph;
  label: string;
  hint?: string;
  hintTone?: Tone;
  hintTestID?: string;
  /** Makes the whole row a switch, so that a thumb cannot miss it. */
  isOn?: boolean;
  /** Without it the row only informs. */
  onPress?(): void;
  testID?: string;
}

export function MenuItem({
  icon,
  label,
  hint,
  hintTone = "muted",
  hintTestID,
  isOn,
  onPress,
  testID,
}: MenuItemProps): ReactElement {
  const Row = onPress ? Touchable : View;
  return (
    <Row
      {...(isOn !== undefined && { role: "switch", "aria-checked": isOn })}
      className="w-full flex-row items-center gap-3 px-4 py-3"
      onPress={onPress}
      testID={testID}
    >
      <View className="size-9 items-center justify-center rounded-xl bg-well">
        <Icon name={icon} tone="brand" />
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text size="small" tone={hintTone} testID={hintTestID}>
            {hint}
          </Text>
        )}
      </View>
      {isOn === undefined ? (
        onPress && <Icon name="chevron-right" />
      ) : (
        <View className={`w-11 rounded-full p-0.5 ${isOn ? "items-end bg-fill" : "items-start bg-outline"}`}>
          <View className="size-5 rounded-full bg-on-fill" />
        </View>
      )}
    </Row>
  );
}
