import { useState } from "react";
import type { Reading } from "@/hooks/query/client";
import type { Paging } from "@/hooks/query/usePages";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { readDues, type PartyDue } from "@/lib/db/parties";
import type { Age } from "@/lib/ledger/dues";
import type { LocalDay } from "@/lib/ledger/periods";
import type { PartyType } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";

export interface Collect extends Answer<PartyDue[]> {
  side: PartyType;
  setSide(side: PartyType): void;
  /** Lists only those who owe something of this age. */
  age: Age | null;
  setAge(age: Age | null): void;
  rows: PartyDue[];
  paging: Paging;
}

const PAGE = 20;

export function duesReading(type: PartyType, today: LocalDay): Reading<PartyDue[]> {
  return {
    key: ["dues", type, today],
    tables: ["parties"],
    load: () => read((sql) => readDues(sql, type, today)),
  };
}

export function useCollect(firstSide: PartyType): Collect {
  const { today } = useCalendar();
  const [{ side, age, shown }, setView] = useState({ side: firstSide, age: null as Age | null, shown: PAGE });
  const dues = useReading(duesReading(side, today));
  const ofAge = (dues.data ?? []).filter(({ ages }) => age === null || ages[age] > 0);
  return {
    ...dues,
    side,
    setSide: (chosen) => setView({ side: chosen, age: null, shown: PAGE }),
    age,
    setAge: (chosen) => setView({ side, age: chosen, shown: PAGE }),
    rows: ofAge.slice(0, shown),
    paging: {
      skipped: 0,
      onEndReached: () => shown < ofAge.length && setView({ side, age, shown: shown + PAGE }),
      onGapReached: () => undefined,
    },
  };
}
