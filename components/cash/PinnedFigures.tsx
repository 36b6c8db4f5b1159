import { useState, type ComponentProps, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { View } from "@/components/ui";
import { useLocale } from "@/hooks/shell/useLocale";
import { FlowStrip } from "./FlowStrip";

/** The range's figures, once their card has scrolled away. They stay only if the list keeps half the screen. */
export function PinnedFigures({
  room,
  ...strip
}: { room: number } & Pick<
  ComponentProps<typeof FlowStrip>,
  "label" | "flow" | "onPress"
>): ReactElement | null {
  const { t } = useLocale();
  const screen = useWindowDimensions();
  const [height, setHeight] = useState(0);
  if (room - height < screen.height / 2) return null;
  return (
    <View
      className="absolute inset-x-0 top-0 border-b border-line bg-card"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <FlowStrip {...strip} hint={t("cash.toTop")} testID="pinned" />
    </View>
  );
}
