import type { ReactElement } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import { dayOf, onDay } from "@/lib/ledger/periods";
import type { Instant } from "@/lib/ledger/types";
import { Icon } from "./icon";
import { Text } from "./text";

export interface MomentFieldProps {
  part: "date" | "time";
  label: string;
  value: Instant;
  onChange(value: Instant): void;
  testID?: string;
}

export const MOMENT_BOX = "grow flex-row items-center gap-2 rounded-xl border border-outline bg-card px-3";

export function withPart(value: Instant, part: MomentFieldProps["part"], picked: Date): Instant {
  if (part === "date") return onDay(value, dayOf(picked));
  return new Date(value).setHours(picked.getHours(), picked.getMinutes(), 0, 0);
}

export function MomentFace({ part, value }: Pick<MomentFieldProps, "part" | "value">): ReactElement {
  const { day, time } = useLocale();
  return (
    <>
      <Icon name={part === "date" ? "event" : "schedule"} size={18} />
      <Text size="small">{part === "date" ? day(value) : time(value)}</Text>
    </>
  );
}
