import type { Period } from "@/lib/ledger/periods";

export type ReportJob = { kind: "statement"; partyId: string; period: Period };
