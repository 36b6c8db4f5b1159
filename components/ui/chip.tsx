import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions, type LayoutRectangle } from "react-native";
import { useLocale } from "@/hooks/shell/useLocale";
import { Icon, type Glyph } from "./icon";
import { ScrollView, View } from "./primitives";
import { Text } from "./text";
import { Touchable } from "./touchable";

const RevealContext = createContext<((chip: LayoutRectangle) => void) | null>(null);

interface ChipProps {
  label: string;
  onPress(): void;
  onAim?(): void;
  /** Leave it out for a chip that acts and keeps no state. */
  selected?: boolean;
  count?: number;
  icon?: Glyph;
  testID?: string;
}

export function Chip({ label, selected, count, icon, ...props }: ChipProps): ReactElement {
  const tone = selected ? "on-fill" : "ink";
  const locale = useLocale();
  const reveal = use(RevealContext);
  const place = useRef<LayoutRectangle>(null);
  useEffect(() => {
    if (selected && place.current) reveal?.(place.current);
  }, [selected, reveal]);
  return (
    <Touchable
      role={selected === undefined ? "button" : "radio"}
      aria-checked={selected}
      className="justify-center"
      onLayout={({ nativeEvent: { layout } }) => {
        place.current = layout;
        if (selected) reveal?.(layout);
      }}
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
          {count !== undefined && (
            <Text size="caption" tone={selected ? "on-fill" : "muted"}>{` (${locale.count(count)})`}</Text>
          )}
        </Text>
      </View>
    </Touchable>
  );
}

/** Enough of the next chip shows to say that the row goes on. */
const PEEK = 48;

/** One line of chips that scrolls sideways, out to the edges of a 16-point gutter. It keeps the chosen one in view. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const { width: rowWidth } = useWindowDimensions();

  function reveal({ x, width }: LayoutRectangle): void {
    const offset = Math.max(0, Math.min(Math.max(scrolled.current, x + width + PEEK - rowWidth), x - PEEK));
    if (width > 0 && offset !== scrolled.current) scroller.current?.scrollTo({ x: offset, animated: false });
  }

  return (
    <View role="group" aria-label={label} className="-mx-4">
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
        scrollEventThrottle={100}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </ScrollView>
    </View>
  );
}
