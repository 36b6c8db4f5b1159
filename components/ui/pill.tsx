import type { ReactElement } from "react";
import { Text } from "./text";
import { TINTS, type Tone } from "./tones";

export function Pill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <Text
      size="caption"
      weight="semibold"
      tone={tone}
      className={`overflow-hidden rounded-xl px-2 py-px ${TINTS[tone]}`}
    >
      {label}
    </Text>
  );
}
