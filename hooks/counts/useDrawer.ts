import type { Reading } from "@/hooks/query/client";
import { useReading } from "@/hooks/query/useReading";
import { useMinute } from "@/hooks/shell/useMinute";
import { read, type Sql } from "@/lib/db/core";
import { drawerAt, momentAfter, type DrawerRecord } from "@/lib/db/counts";
import { settleTime, type ChosenTime } from "@/lib/db/entries";
import type { Instant, Minor } from "@/lib/ledger/types";

type Drawer = Awaited<ReturnType<typeof drawerAt>>;

const COUNTED = ["entries", "drawer"] as const;

/** It is read again each minute, since cash dated later today joins the drawer when its time comes. */
export function drawerReading(now: Instant): Reading<Drawer> {
  return {
    key: ["drawer", Math.floor(now / 60_000)],
    tables: COUNTED,
    load: () => read((sql) => drawerAt(sql, momentAfter(Date.now()))),
  };
}

/** Undefined until read, and null before the first count. */
export function useDrawerNow(): Drawer | undefined {
  return useReading(drawerReading(useMinute())).data;
}

/** What a count at this time should come to. It is null for the first. */
export function useExpectedCash(
  when: ChosenTime,
  stored: DrawerRecord | undefined,
): Minor | null | undefined {
  async function expected(sql: Sql): Promise<Minor | null> {
    const at = await settleTime(sql, when);
    return (
      (await drawerAt(sql, stored?.occurredAt === at ? stored : momentAfter(at), stored?.id))?.amount ?? null
    );
  }
  return useReading(
    { key: ["expected cash", when, stored?.id], tables: COUNTED, load: () => read(expected) },
    { unhurried: true },
  ).data;
}
