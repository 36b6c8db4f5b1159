import type { CSSProperties, ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, type PressableProps, type TextProps } from "react-native";

// A screen is mostly texts and buttons. As the browser's own elements, each costs a fraction of react-native-web's.

const CLAMPS = ["", "truncate", "line-clamp-2 text-ellipsis", "line-clamp-3 text-ellipsis"];

export function PlainText({
  className,
  style,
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
      style={StyleSheet.flatten(style) as CSSProperties}
      data-testid={testID}
      {...(accessibilityLabel && { role: "img", "aria-label": accessibilityLabel })}
      {...(props as { children?: ReactNode })}
    />
  );
}

export function PlainPressable(props: PressableProps): ReactElement {
  const { className, onPress, onHoverIn, onLongPress, onLayout, accessibilityHint, testID, ...rest } = props;
  if (onLongPress || onLayout) return <Pressable {...props} />;
  const shared = { ...rest, onClick: onPress, onMouseEnter: onHoverIn } as { children?: ReactNode };
  return <button type="button" className={`plain-button ${className}`} data-testid={testID} {...shared} />;
}
