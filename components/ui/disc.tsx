import type { ReactElement } from "react";
import { Icon, type Glyph } from "./icon";
import { View } from "./primitives";
import { TINTS, type Tone } from "./tones";

interface DiscProps {
  icon: Glyph;
  tone?: Tone;
  large?: boolean;
  /** As a row of a list has it. */
  small?: boolean;
}

export function Disc({ icon, tone = "brand", large, small }: DiscProps): ReactElement {
  return (
    <View
      className={`items-center justify-center rounded-full ${TINTS[tone]} ${large ? "size-16" : small ? "size-9" : "size-10"}`}
    >
      <Icon name={icon} tone={tone} size={large ? 32 : 20} />
    </View>
  );
}
