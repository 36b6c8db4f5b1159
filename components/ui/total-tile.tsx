import type { ReactElement, ReactNode } from "react";
import type { Minor } from "@/lib/ledger/types";
import { Icon, type Glyph } from "./icon";
import { Money } from "./money";
import { View } from "./primitives";
import { Text } from "./text";
import { TINTS, type Tone } from "./tones";

interface TotalTileProps {
  label: string;
  amount: Minor;
  tone: Tone;
  icon: Glyph;
  testID?: string;
  children?: ReactNode;
}

/** For a wrapping row: a tile whose amount does not fit beside its neighbour takes a line of its own. */
export function TotalTile({ label, tone, icon, children, ...money }: TotalTileProps): ReactElement {
  return (
    <View className={`min-w-[45%] max-w-full grow rounded-xl px-3 py-2 ${TINTS[tone]}`}>
      <View className="flex-row items-center gap-1">
        <Icon name={icon} tone={tone} size={14} />
        <Text size="caption" tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      <Money size="large" tone={tone} {...money} />
      {children}
    </View>
  );
}
