import { useState } from "react";
import { answerTo, prefetch, type Reading } from "@/hooks/query/client";
import type { Paging } from "@/hooks/query/usePages";
import { useReading, type Answer } from "@/hooks/query/useReading";
import { read } from "@/lib/db/core";
import { readDues, withLastPayments, type DueLine, type PartyDue } from "@/lib/db/parties";
import { totalsByAge, type Age } from "@/lib/ledger/dues";
import type { LocalDay } from "@/lib/ledger/periods";
import type { Minor, PartyType } from "@/lib/ledger/types";
import { useCalendar } from "@/store/calendar";

interface CollectView {
  side: PartyType;
  /** Lists only those who owe something of this age. */
  age: Age | null;
  shown: number;
}

interface DueList {
  view: CollectView;
  totals: Record<Age, Minor>;
  rows: DueLine[];
  ended: boolean;
}

export interface Collect extends Answer<DueList>, Omit<CollectView, "shown"> {
  setSide(side: PartyType): void;
  setAge(age: Age | null): void;
  paging: Paging;
}

const PAGE = 20;

const topOf = (side: PartyType, age: Age | null = null): CollectView => ({ side, age, shown: PAGE });

/** A reading of its own, so that another age or page does not work out every party again. */
function duesReading(type: PartyType, today: LocalDay): Reading<PartyDue[]> {
  return {
    key: ["dues", type, today],
    tables: ["parties"],
    load: () => read((sql) => readDues(sql, type, today)),
  };
}

function listReading(view: CollectView, today: LocalDay): Reading<DueList> {
  const { side, age, shown } = view;
  return {
    key: ["due list", view, today],
    tables: ["parties"],
    async load() {
      const dues = await answerTo(duesReading(side, today));
      const ofAge = dues.filter(({ ages }) => age === null || ages[age] > 0);
      const rows = await read((sql) => withLastPayments(sql, side, ofAge.slice(0, shown)));
      return { view, totals: totalsByAge(dues), rows, ended: shown >= ofAge.length };
    },
  };
}

export function prefetchCollect(side: PartyType, today: LocalDay): void {
  prefetch(listReading(topOf(side), today));
}

export function useCollect(firstSide: PartyType): Collect {
  const { today } = useCalendar();
  const [wanted, setView] = useState(topOf(firstSide));
  const list = useReading(listReading(wanted, today));
  // The tabs follow the rows, so that customers never stand under Suppliers.
  const { side, age, shown } = list.data?.view ?? wanted;
  const hasMore = !list.isBehind && list.data?.ended === false;
  return {
    ...list,
    side,
    setSide: (chosen) => setView(topOf(chosen)),
    age,
    setAge: (chosen) => setView(topOf(wanted.side, chosen)),
    paging: {
      skipped: 0,
      onEndReached: () => hasMore && setView({ side, age, shown: shown + PAGE }),
      onGapReached: () => undefined,
    },
  };
}
