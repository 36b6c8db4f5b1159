import { create } from "zustand";
import { NAMED_PERIODS, type Period } from "@/lib/ledger/periods";

/** The period of the Reports tab, which its preview may change too. */
export const useReportPeriod = create<{ period: Period }>(() => ({ period: NAMED_PERIODS.month }));
