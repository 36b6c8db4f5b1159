import type { ReactElement } from "react";
import { initialsOf } from "@/lib/ledger/initials";
import { Text } from "./text";

/** A party's disc. One text, as a list draws many. */
export function Initials({ name }: { name: string }): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      size="disc"
      weight="semibold"
      tone="brand"
      className="size-9 shrink-0 select-none overflow-hidden rounded-full bg-brand-tint text-center"
    >
      {initialsOf(name)}
    </Text>
  );
}
