import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import type { TextProps as NativeTextProps, TextStyle } from "react-native";
import { useLocale } from "@/hooks/shell/useLocale";
import type { FontWeight } from "@/lib/device/font-files";
import { FONTS } from "@/lib/device/fonts";
import { PlainText } from "./primitives";
import { INKS } from "./tones";

const look = cva("min-w-0 max-w-full", {
  variants: {
    size: {
      caption: "text-xs",
      small: "text-sm",
      body: "text-base",
      large: "text-lg",
      title: "text-xl",
      figure: "text-2xl",
      display: "text-3xl",
      disc: "text-[14px] leading-[36px]",
    },
    tone: INKS,
    weight: {
      regular: "web:font-regular web:font-normal",
      semibold: "web:font-heavy web:font-semibold",
      bold: "web:font-heavy web:font-bold",
    },
  },
  defaultVariants: { size: "body", tone: "ink" },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof look> {
  weight?: FontWeight;
  style?: TextStyle;
}

export function Text({
  size,
  tone,
  weight = "regular",
  className,
  style,
  ...props
}: TextProps): ReactElement {
  const font = FONTS[useLocale().language][weight];
  return (
    <PlainText
      className={look({ size, tone, weight, className })}
      style={style ? { ...font, ...style } : font}
      {...props}
    />
  );
}
