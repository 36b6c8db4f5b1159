import { useEffect, useState } from "react";
import { MAX_LENGTH, SEARCH_DEBOUNCE_MS } from "@/constants/limits";
import { useLiveQuery } from "@/hooks/query/useLiveQuery";
import { findNamesakes, type Namesake } from "@/lib/db/parties";
import { fitsLength } from "@/lib/ledger/text";

/** The parties that the one being typed may already be. It follows the typing after each pause. */
export function useNamesakes(name: string, phone: string, id: string): Namesake[] {
  const [typed, setTyped] = useState({ name, phone });
  useEffect(() => {
    const pause = setTimeout(() => setTyped({ name, phone }), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(pause);
  }, [name, phone]);

  const worthSeeking =
    typed.name + typed.phone !== "" &&
    fitsLength(typed.name, MAX_LENGTH.partyName) &&
    fitsLength(typed.phone, MAX_LENGTH.phone);
  const { data } = useLiveQuery([typed, id], async (sql) =>
    worthSeeking ? findNamesakes(sql, typed, id) : [],
  );
  return data ?? [];
}
