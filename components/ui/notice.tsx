import type { ReactElement, ReactNode } from "react";
import { Icon, type Glyph } from "./icon";
import { View } from "./primitives";
import { Text } from "./text";
import { TINTS, type Tone } from "./tones";

const ICONS: Record<Tone, Glyph> = {
  loss: "error-outline",
  warn: "warning-amber",
  gain: "check-circle-outline",
  brand: "info-outline",
  muted: "info-outline",
};

interface NoticeProps {
  message: string;
  /** "loss" is a refusal, and is announced as one. */
  tone?: Tone;
  testID?: string;
  children?: ReactNode;
}

export function Notice({ message, tone = "brand", testID, children }: NoticeProps): ReactElement {
  const refusal = tone === "loss";
  return (
    <View className={`gap-1 rounded-xl px-3 py-2 ${TINTS[tone]}`}>
      <View className="flex-row items-center gap-2">
        <Icon name={ICONS[tone]} tone={tone} />
        <Text
          size="small"
          tone={tone}
          className="flex-1"
          role={refusal ? "alert" : undefined}
          testID={testID ?? (refusal ? "error" : undefined)}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
