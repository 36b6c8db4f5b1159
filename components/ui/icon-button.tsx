import type { ReactElement } from "react";
import { Disc } from "./disc";
import { Icon, type Glyph } from "./icon";
import type { Tone } from "./tones";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** Without the tinted disc. */
  bare?: boolean;
  repeats?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  tone = "brand",
  bare = false,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} className="items-center justify-center" {...props}>
      {bare ? <Icon name={icon} tone={tone} size={24} /> : <Disc icon={icon} tone={tone} />}
    </Touchable>
  );
}
