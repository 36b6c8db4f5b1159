import { useEffect, useState } from "react";
import { MAX_LENGTH, SEARCH_DEBOUNCE_MS } from "@/constants/limits";
import { useReading } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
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
  const { data } = useReading(
    {
      key: ["namesakes", typed, id],
      tables: ["parties"],
      load: async () => (worthSeeking ? read((sql) => findNamesakes(sql, typed, id)) : []),
    },
    { unhurried: true },
  );
  return data ?? [];
}
