import type { Reading } from "@/hooks/query/client";
import { useReading, type ReadingOptions } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { findParty, type PartyAccount } from "@/lib/db/parties";

export function partyReading(partyId: string | null): Reading<PartyAccount | null> {
  return {
    key: ["party", partyId],
    tables: ["parties"],
    load: async () => (partyId && (await read((sql) => findParty(sql, partyId)))) || null,
  };
}

/** A party as it is now, deleted or not. It is undefined until read, and null if there is none. */
export function useParty(partyId: string | null, options?: ReadingOptions): PartyAccount | null | undefined {
  const { data, isBehind } = useReading(partyReading(partyId), options);
  return isBehind ? undefined : data;
}
