import { useReading } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { copyState } from "@/lib/db/settings";
import type { Instant } from "@/lib/ledger/types";

export function useLastCopy(): Instant | null {
  const { data } = useReading({
    key: ["copy state"],
    tables: ["settings"],
    load: () => read(copyState.read),
  });
  return data?.lastCopyAt ?? null;
}
