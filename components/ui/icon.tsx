import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { PlainText } from "./primitives";
import { INKS, type Ink } from "./tones";

export type Glyph = keyof typeof MaterialIcons.glyphMap;

const SIZES = {
  12: "size-[12px] text-[12px] leading-[12px]",
  14: "size-[14px] text-[14px] leading-[14px]",
  16: "size-[16px] text-[16px] leading-[16px]",
  18: "size-[18px] text-[18px] leading-[18px]",
  20: "size-[20px] text-[20px] leading-[20px]",
  24: "size-[24px] text-[24px] leading-[24px]",
  28: "size-[28px] text-[28px] leading-[28px]",
  32: "size-[32px] text-[32px] leading-[32px]",
};

interface IconProps {
  name: Glyph;
  tone?: Ink;
  size?: keyof typeof SIZES;
}

/** Decoration only: the control around it carries the label. One text, as a list draws many. */
export function Icon({ name, tone = "muted", size = 20 }: IconProps): ReactElement {
  return (
    <PlainText
      aria-hidden
      allowFontScaling={false}
      className={`select-none font-icons ${SIZES[size]} ${INKS[tone]}`}
    >
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </PlainText>
  );
}
