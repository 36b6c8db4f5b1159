import {
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefCallback,
} from "react";
import {
  Pressable,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type PressableProps,
  type ScrollViewProps,
  type TextProps,
  type ViewProps,
} from "react-native";

// As the browser's own elements, these cost a fraction of react-native-web's. They take the props that the app uses,
// and a style must be one object whose names CSS shares. public/index.html gives them React Native's defaults.

interface SharedProps {
  children?: ReactNode;
  style?: CSSProperties;
}

function reportingLayout(onLayout: (event: LayoutChangeEvent) => void): RefCallback<HTMLElement> {
  return (element) => {
    if (!element) return;
    const observer = new ResizeObserver(() => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const parent = element.parentElement?.getBoundingClientRect() ?? { x, y };
      const layout = { x: x - parent.x, y: y - parent.y, width, height };
      onLayout({ nativeEvent: { layout } } as LayoutChangeEvent);
    });
    observer.observe(element);
    return () => observer.disconnect();
  };
}

export function View({ className = "", onLayout, collapsable, testID, ...props }: ViewProps): ReactElement {
  return (
    <div
      ref={onLayout && reportingLayout(onLayout)}
      className={`plain-view ${className}`}
      data-testid={testID}
      {...(props as SharedProps)}
    />
  );
}

export function ScrollView({
  ref,
  horizontal,
  tabIndex,
  contentContainerClassName = "",
  onScroll,
  children,
}: ScrollViewProps & { ref?: Ref<{ scrollTo(place: { x: number }): void }> }): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollTo: ({ x }) => box.current?.scrollTo({ left: x }) }), []);
  const way = horizontal
    ? "flex-row overflow-x-auto overflow-y-hidden [scrollbar-width:none]"
    : "overflow-y-auto overflow-x-hidden";
  return (
    <div
      ref={box}
      tabIndex={tabIndex}
      className={`plain-view shrink grow ${way}`}
      onScroll={({ currentTarget: { scrollLeft: x, scrollTop: y } }) =>
        onScroll?.({ nativeEvent: { contentOffset: { x, y } } } as NativeSyntheticEvent<NativeScrollEvent>)
      }
    >
      <div className={`plain-view ${horizontal ? "flex-row" : ""} ${contentContainerClassName}`}>
        {children}
      </div>
    </div>
  );
}

const CLAMPS = ["", "truncate", "line-clamp-2 text-ellipsis", "line-clamp-3 text-ellipsis"];

export function PlainText({
  className,
  numberOfLines = 0,
  testID,
  accessibilityLabel,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const Tag = props.role === "heading" ? "h1" : "span";
  return (
    <Tag
      dir="auto"
      className={`plain-text ${CLAMPS[numberOfLines] ?? ""} ${className}`}
      data-testid={testID}
      {...(accessibilityLabel && { role: "img", "aria-label": accessibilityLabel })}
      {...(props as SharedProps)}
    />
  );
}

export function PlainPressable(props: PressableProps): ReactElement {
  const { className, onPress, onHoverIn, onLongPress, onLayout, accessibilityHint, testID, ...rest } = props;
  if (onLongPress) return <Pressable {...props} />;
  return (
    <button
      ref={onLayout && reportingLayout(onLayout)}
      type="button"
      className={`plain-view plain-button ${className}`}
      data-testid={testID}
      {...({ ...rest, onClick: onPress, onMouseEnter: onHoverIn } as SharedProps)}
    />
  );
}
